import { getRunsText } from '@wildland/core/guide/blockText';
import type { TextRun } from '@wildland/core/guide/model';
import { mergeRuns } from '../runs';
import type { DraftBlock } from './draftBlock';
import type { TaggedPage, TagNode } from './readPage';
import { createTextBlock, isChapterBanner, unwrapLines } from './textBlocks';

const INLINE_ROLES = new Set([undefined, 'Span', 'Link', 'Ruby']);

function listChildren(node: TagNode, kind: 'inline' | 'block'): TagNode[] {
  return (node.children ?? []).filter(({ role }) => INLINE_ROLES.has(role) === (kind === 'inline'));
}

function listContentIds(node: TagNode): string[] {
  return node.id ? [node.id] : (node.children ?? []).flatMap(listContentIds);
}

/** Text that the tag tree omits, keyed by the id of the tagged content that is drawn before it. */
function groupUntaggedText({ tagTree, runsByContentId }: TaggedPage): Map<string, TextRun[][]> {
  const taggedIds = new Set(listContentIds(tagTree));
  const groups = new Map<string, TextRun[][]>();
  let group: TextRun[][] = [];
  for (const [contentId, runs] of runsByContentId) {
    if (taggedIds.has(contentId)) {
      group = [];
      groups.set(contentId, group);
    } else {
      group.push(runs);
    }
  }
  return groups;
}

/** Converts a page's tag tree to blocks in reading order. */
export function convertPage(taggedPage: TaggedPage): DraftBlock[] {
  const { page, tagTree, runsByContentId } = taggedPage;
  const untaggedText = groupUntaggedText(taggedPage);

  function readOwnParagraphs(node: TagNode): TextRun[][] {
    // On page 113 the tags refer to one line twice.
    const contentIds = [...new Set(listChildren(node, 'inline').flatMap(listContentIds))];
    return [
      contentIds.flatMap((id) => runsByContentId.get(id) ?? []),
      ...contentIds.flatMap((id) => untaggedText.get(id) ?? []),
    ]
      .map(unwrapLines)
      .filter((runs) => runs.length > 0 && !isChapterBanner(getRunsText(runs)));
  }

  function readAllParagraphs(node: TagNode): TextRun[][] {
    return [...readOwnParagraphs(node), ...listChildren(node, 'block').flatMap(readAllParagraphs)];
  }

  function readCell(cell: TagNode): TextRun[] {
    return mergeRuns(
      readAllParagraphs(cell).flatMap((runs, index) =>
        index === 0 ? runs : [{ text: '\n' }, ...runs],
      ),
    );
  }

  function convertTable(rowNodes: TagNode[]): DraftBlock {
    // A table that spans two pages lists the other page's rows too, without text.
    const rows = rowNodes
      .map((row) => listChildren(row, 'block').map(readCell))
      .filter((cells) => cells.flat().length > 0);
    return { type: 'table', page, columns: [], rows };
  }

  /** A table of one row, or one that holds lists, only sets its content in columns. */
  function convertLayoutTable(rowNodes: TagNode[]): DraftBlock[] {
    const rows = rowNodes.map((row) => listChildren(row, 'block'));
    return (rows[0] ?? [])
      .flatMap((_, columnIndex) => rows.flatMap((cells) => cells[columnIndex] ?? []))
      .flatMap(convertNode);
  }

  function convertNode(node: TagNode): DraftBlock[] {
    const children = listChildren(node, 'block');
    if (node.role === 'Table') {
      const isLayout = children.length === 1 || containsList(node);
      return isLayout ? convertLayoutTable(children) : [convertTable(children)];
    }
    // A figure without content is a stray tag from another page; one with blocks is a text box.
    const isPicture = children.length === 0 && listContentIds(node).length > 0;
    if (node.role === 'Figure' && node.bbox && isPicture) {
      const description = (node.alt ?? '').replace('\0', '').trim();
      return [
        { type: 'pdfFigure', page, sourcePage: page, bbox: node.bbox, description, rotationDeg: 0 },
      ];
    }
    return [
      ...readOwnParagraphs(node).map((runs) => createTextBlock(page, runs)),
      ...children.flatMap(convertNode),
    ];
  }

  return convertNode(tagTree);
}

function containsList(node: TagNode): boolean {
  return node.role === 'L' || (node.children ?? []).some(containsList);
}
