import type { GuideBlock, GuideSection, TableBlock } from '../guide/model';

export function buildParagraph(text: string, page = '1'): GuideBlock {
  return { type: 'paragraph', page, runs: [{ text }] };
}

export function buildTable(titles: string[], rows: string[][]): TableBlock {
  return {
    type: 'table',
    page: '1',
    columns: titles.map((title) => ({ title })),
    rows: rows.map((cells) => cells.map((text) => [{ text }])),
  };
}

export function buildSection(overrides: Partial<GuideSection> = {}): GuideSection {
  return { id: 'section', chapterId: 'chapter', title: '', page: '1', blocks: [], ...overrides };
}
