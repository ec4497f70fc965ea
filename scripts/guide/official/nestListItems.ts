import type { GuideBlock } from '@wildland/core/guide/model';

const MARKER_STYLES: Record<string, string> = {
  '○': 'circle',
  o: 'circle',
  '-': 'dash',
  '–': 'dash',
  '−': 'dash',
  '□': 'checkbox',
  '☐': 'checkbox',
  '•': 'disc',
  '\uf0a7': 'square',
};

/**
 * Derives each item's depth from its marker, because the tags leave many sublists flat: a new
 * style of marker opens a sublist, and an earlier style returns to that style's level.
 */
export function nestListItems(blocks: GuideBlock[]): GuideBlock[] {
  let openStyles: string[] = [];
  return blocks.map((block) => {
    if (block.type !== 'listItem') {
      openStyles = [];
      return block;
    }
    const { label = '', ...item } = block;
    const style = MARKER_STYLES[label] ?? 'label';
    const depth = openStyles.includes(style) ? openStyles.indexOf(style) : openStyles.length;
    openStyles = [...openStyles.slice(0, depth), style];
    if (style === 'label') return { ...block, depth };
    return { ...item, depth, ...(style === 'checkbox' && { isCheckable: true }) };
  });
}
