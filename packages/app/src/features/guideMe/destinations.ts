import { filterFeatures, NO_FILTER } from '@wildland/core/editing/featureQuery';
import { getDistanceM } from '@wildland/core/geo/sphere';
import type { Feature } from '@wildland/core/model/feature';
import type { Position } from '@wildland/core/model/geometry';
import { getMemberName } from '@wildland/core/model/member';
import { normalizeSearchText } from '@wildland/core/text/searchWords';
import type { ReportedMember } from '../sharing/useReportedMembers';

export type DestinationItem = { key: string } & (
  | { type: 'heading' }
  | { type: 'feature'; feature: Feature }
  | { type: 'member'; report: ReportedMember }
);

interface DestinationQuery {
  text: string;
  origin: Position;
  /** Nearest first. */
  features: Feature[];
  members: ReportedMember[];
}

function buildSection(title: string, items: DestinationItem[]): DestinationItem[] {
  return items.length > 0 ? [{ type: 'heading', key: title }, ...items] : [];
}

function buildFeatureItem(feature: Feature): DestinationItem {
  return { type: 'feature', key: feature.id, feature };
}

function isSafetyFeature({ symbolCode }: Feature): boolean {
  return symbolCode === 'safety-zone' || symbolCode === 'escape-route';
}

/** The destinations that match `text`, with safety zones and escape routes first. */
export function listDestinations({
  text,
  origin,
  features,
  members,
}: DestinationQuery): DestinationItem[] {
  const matchingFeatures = filterFeatures(features, { ...NO_FILTER, text });
  const memberItems = members
    .filter(({ member }) =>
      normalizeSearchText(getMemberName(member)).includes(normalizeSearchText(text.trim())),
    )
    .sort((a, b) => getDistanceM(origin, a.position) - getDistanceM(origin, b.position))
    .map((report): DestinationItem => ({ type: 'member', key: report.member.userId, report }));
  return [
    ...buildSection('Safety', matchingFeatures.filter(isSafetyFeature).map(buildFeatureItem)),
    ...buildSection('People', memberItems),
    ...buildSection(
      'On the map',
      matchingFeatures.filter((feature) => !isSafetyFeature(feature)).map(buildFeatureItem),
    ),
  ];
}
