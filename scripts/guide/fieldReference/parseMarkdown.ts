import {
  GUIDE_SYMBOLS,
  type GuideBlock,
  type ListItemBlock,
  type TextRun,
} from '@wildland/core/guide/model';
import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import * as v from 'valibot';
import { readDrawing } from '../drawings';
import { getLookupTableBlocks } from '../lookupTables';
import { mergeRuns, removeMatches } from '../runs';

const PAGE_DIRECTIVE_PATTERN = /^<!-- page (.+) -->/;
const LOOKUP_TABLES_DIRECTIVE = '<!-- lookup tables -->';

/** `Token` also admits the tokens of extensions, and none is registered. */
function narrowTokens(tokens: Token[] = []): MarkedToken[] {
  return tokens as MarkedToken[];
}

function convertInline(tokens: Token[], style: Omit<TextRun, 'text'> = {}): TextRun[] {
  const runs = narrowTokens(tokens).flatMap((token): TextRun[] => {
    switch (token.type) {
      case 'strong':
        return convertInline(token.tokens, { ...style, isBold: true });
      case 'em':
        return convertInline(token.tokens, { ...style, isItalic: true });
      case 'text':
      case 'escape':
      case 'link':
        return [{ ...style, text: token.text }];
      default:
        throw new Error(`Unsupported inline Markdown: ${token.raw}`);
    }
  });
  return mergeRuns(runs);
}

/** A leading code span names a symbol that replaces the bullet. */
function convertItemText(tokens: Token[] = []): Pick<ListItemBlock, 'symbol' | 'runs'> {
  const [firstToken, ...otherTokens] = narrowTokens(tokens);
  if (firstToken?.type !== 'codespan') return { runs: convertInline(tokens) };
  return {
    symbol: v.parse(v.picklist(GUIDE_SYMBOLS), firstToken.text),
    runs: removeMatches(convertInline(otherTokens), /^ /g),
  };
}

function convertList(list: Tokens.List, page: string, depth: number): GuideBlock[] {
  return list.items.flatMap((item, index) =>
    narrowTokens(item.tokens).flatMap((token): GuideBlock[] => {
      if (token.type === 'list') return convertList(token, page, depth + 1);
      if (token.type !== 'text') return convertBlock(token, page);
      return [
        {
          type: 'listItem',
          page,
          depth,
          ...(list.ordered && { label: `${Number(list.start) + index}.` }),
          ...(item.task && { isCheckable: true }),
          ...convertItemText(token.tokens),
        },
      ];
    }),
  );
}

function convertParagraph({ tokens }: Tokens.Paragraph, page: string): GuideBlock {
  const [firstToken] = narrowTokens(tokens);
  if (firstToken?.type === 'image' && tokens.length === 1) {
    return { type: 'figure', page, description: firstToken.text, ...readDrawing(firstToken.href) };
  }
  return { type: 'paragraph', page, runs: convertInline(tokens) };
}

function convertBlock(token: MarkedToken, page: string): GuideBlock[] {
  switch (token.type) {
    case 'space':
    case 'checkbox':
      return [];
    case 'heading':
      return [
        {
          type: 'heading',
          page,
          level: token.depth <= 2 ? 1 : 2,
          runs: convertInline(token.tokens),
        },
      ];
    case 'paragraph':
      return [convertParagraph(token, page)];
    case 'blockquote':
      return parseMarkdown(token.text, page).map((block) =>
        block.type === 'paragraph' ? { ...block, type: 'callout' } : block,
      );
    case 'list':
      return convertList(token, page, 0);
    case 'table': {
      const columns = token.header.map(({ text }) => ({ title: text }));
      const rows = token.rows.map((cells) => cells.map((cell) => convertInline(cell.tokens)));
      return [{ type: 'table', page, columns, rows }];
    }
    default:
      if (token.raw.trim() === LOOKUP_TABLES_DIRECTIVE) return getLookupTableBlocks(page);
      throw new Error(`Unsupported Markdown on page ${page}: ${token.raw}`);
  }
}

/** docs/pocket-guide.md describes the supported syntax. Any other syntax throws. */
export function parseMarkdown(markdown: string, firstPage: string): GuideBlock[] {
  let page = firstPage;
  return narrowTokens(lexer(markdown)).flatMap((token) => {
    const nextPage = PAGE_DIRECTIVE_PATTERN.exec(token.raw)?.[1];
    if (nextPage === undefined) return convertBlock(token, page);
    page = nextPage;
    return [];
  });
}
