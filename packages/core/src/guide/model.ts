/** A page is named as the book prints it: "6", "xi" or "back cover". */
type PageLabel = string;

export type GuideLink = { type: 'page'; page: PageLabel } | { type: 'url'; url: string };

export interface TextRun {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  link?: GuideLink;
}

/** Marks that no font has, which the reader draws in place of a bullet. */
export const GUIDE_SYMBOLS = [
  'box',
  'box-slash',
  'box-cross',
  'arrow',
  'slash',
  'cross',
  'radioactive',
  'no-water',
] as const;

export type GuideSymbol = (typeof GUIDE_SYMBOLS)[number];

interface HeadingBlock {
  type: 'heading';
  page: PageLabel;
  level: 1 | 2;
  runs: TextRun[];
}

/** A callout is a paragraph that the source emphasizes as a whole. */
interface ParagraphBlock {
  type: 'paragraph' | 'callout';
  page: PageLabel;
  runs: TextRun[];
}

/** Lists are flat, so that one block index addresses a search match, a check or a position. */
export interface ListItemBlock {
  type: 'listItem';
  page: PageLabel;
  depth: number;
  /** Replaces the bullet, as in "3.". */
  label?: string;
  symbol?: GuideSymbol;
  isCheckable?: boolean;
  runs: TextRun[];
}

export interface TableColumn {
  /** Empty in every column of a table that has no header row. */
  title: string;
  /** Adjacent columns of one group share a heading above their titles. */
  group?: string;
}

/** The first cell of each row names the row. */
export interface TableBlock {
  type: 'table';
  page: PageLabel;
  columns: TableColumn[];
  rows: TextRun[][][];
}

/** Single-color art, drawn in the text color: a PNG alpha mask or an SVG in `currentColor`. */
export interface FigureBlock {
  type: 'figure';
  page: PageLabel;
  description: string;
  aspectRatio: number;
  image: { format: 'png'; dataUri: string } | { format: 'svg'; xml: string };
}

export type GuideBlock = HeadingBlock | ParagraphBlock | ListItemBlock | TableBlock | FigureBlock;

export interface GuideSection {
  id: string;
  chapterId: string;
  title: string;
  /** The page on which the section starts. */
  page: PageLabel;
  blocks: GuideBlock[];
}

export type TabColor = 'green' | 'gray' | 'orange' | 'yellow' | 'blue' | 'white' | 'red';

export interface GuideChapter {
  id: string;
  title: string;
  tabColor: TabColor;
}

export interface GuideContent {
  source: 'official' | 'fieldReference';
  sections: GuideSection[];
  aboutBlocks: GuideBlock[];
}

/** The asset that `npm run build:guide` writes. */
export interface Guide extends GuideContent {
  /** A hash of the content. A stored block index is valid only for the same version. */
  version: string;
  edition: string;
  chapters: GuideChapter[];
  /** Stays a string until the first search, so that opening the guide does not parse it. */
  serializedSearchIndex: string;
}
