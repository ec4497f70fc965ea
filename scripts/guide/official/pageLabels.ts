const FRONT_PAGE_LABELS = ['v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi', 'xii', 'xiii'];
const NUMBERED_PAGE_COUNT = 122;

/** The printed label of each PDF page, in order. The file has no page labels of its own. */
export const PAGE_LABELS = [
  'front cover',
  'inside front cover',
  'title page',
  ...['i', 'ii', 'iii', 'iv'],
  ...FRONT_PAGE_LABELS,
  ...Array.from({ length: NUMBERED_PAGE_COUNT }, (_, index) => String(index + 1)),
  'inside back cover',
  'back cover',
];

const CONTENTS_PAGES = ['i', 'ii', 'iii', 'iv'];
const NOTES_PAGES = ['16', '32', '52', '60', '82', '105', '106', '109'];

export const OMITTED_PAGES = new Set(['front cover', ...CONTENTS_PAGES, ...NOTES_PAGES]);

/** The preface and the publication notice, which belong to no section. */
export const ABOUT_PAGES = new Set(['title page', '122']);
