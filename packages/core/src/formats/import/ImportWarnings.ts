import { formatCount } from '../../units/quantities';

const MAX_EXAMPLE_COUNT = 3;
const MAX_LABEL_LENGTH = 60;

/** Each message is its verb, the count with its noun, and the reason. */
const WARNING_TEXTS = {
  'no-coordinates': ['Skipped', 'item', 'with no coordinates'],
  'invalid-coordinates': ['Skipped', 'item', 'with unreadable or out-of-range coordinates'],
  'short-line': ['Skipped', 'line', 'with fewer than 2 points'],
  'short-ring': ['Skipped', 'polygon outline', 'with fewer than 3 points'],
  'too-many-vertices': ['Skipped', 'polygon', 'with more than 500,000 points'],
  'extra-cells': ['Skipped', 'row', 'with more values than the table has columns'],
  'unsupported-datum': ['Skipped', 'row', 'on a datum other than WGS 84 or NAD 83'],
  'assumed-east': ['Read', 'longitude', 'with no minus sign or W as east'],
  'assumed-west': ['Read', 'longitude', 'with no sign or letter as west'],
  'swapped-axes': ['Placed', 'item', 'in Antarctica, so latitude and longitude may be swapped'],
  'partial-download': ['Read', 'layer', 'that its server cut short'],
  'image-overlay': ['Skipped', 'image overlay', 'because images cannot be imported'],
  'network-link': ['Skipped', 'network link', 'to data outside this file'],
  'unread-file': ['Skipped', 'file', 'in the archive; unzip it to import separately'],
  photo: ['Left out the photos of', 'item', 'because images cannot be imported'],
  'assumed-crs': ['Read', 'shapefile', 'as WGS 84, because the .prj file is missing'],
  'missing-table': ['Read', 'shapefile', 'without names, because the .dbf file is missing'],
  'long-notes': ['Shortened the notes of', 'item', 'to 100,000 characters'],
  'long-attributes': ['Left out the attributes of', 'item', 'for exceeding 200,000 characters'],
} as const;

export type WarningKind = keyof typeof WARNING_TEXTS;

/** Collects what an import leaves out, grouped by cause. */
export class ImportWarnings {
  private readonly groups = new Map<WarningKind, { count: number; labels: string[] }>();

  add(kind: WarningKind, label: string): void {
    const group = this.groups.get(kind) ?? { count: 0, labels: [] };
    group.count++;
    if (group.count <= MAX_EXAMPLE_COUNT) group.labels.push(label.slice(0, MAX_LABEL_LENGTH));
    this.groups.set(kind, group);
  }

  has(kind: WarningKind): boolean {
    return this.groups.has(kind);
  }

  /** One sentence for each cause, with the first few affected items. */
  listMessages(): string[] {
    return [...this.groups].map(([kind, { count, labels }]) => {
      const [verb, noun, reason] = WARNING_TEXTS[kind];
      const examples = [...new Set(labels)].join(', ') + (count > labels.length ? ' and more' : '');
      return `${verb} ${formatCount(count, noun)} ${reason}: ${examples}.`;
    });
  }
}
