import { formatPositionAge } from '@wildland/core/location/livePosition';
import { getMemberName } from '@wildland/core/model/member';
import markerImages from '../../../generated/markerImages.json';
import { joinDetails } from '../../ui/joinDetails';
import { COLORS_BY_THEME } from '../../ui/themes';
import {
  buildGeoJsonSource,
  MAP_FONT_STACK,
  type MapScene,
  type SceneFeature,
  type SceneLayer,
} from '../map/scene/mapScene';
import type { ReportedMember } from './useReportedMembers';

const SOURCE_ID = 'members';
const MAX_NAME_LENGTH = 16;
// The night filter turns these daylight colors into red on black.
const { primary, onPrimary, textMuted } = COLORS_BY_THEME.light;

export const STALE_MARKER_COLOR = textMuted;

const MEMBER_LAYERS: SceneLayer[] = [
  {
    id: 'members-dots',
    type: 'circle',
    source: SOURCE_ID,
    paint: {
      'circle-color': ['match', ['get', 'freshness'], 'live', primary, STALE_MARKER_COLOR],
      'circle-radius': 6,
      'circle-stroke-color': onPrimary,
      'circle-stroke-width': 2.5,
    },
  },
  {
    id: 'members-labels',
    type: 'symbol',
    source: SOURCE_ID,
    layout: {
      'icon-image': ['get', 'image'],
      'icon-text-fit': 'both',
      'icon-text-fit-padding': [3, 10, 4, 10],
      'text-field': ['get', 'label'],
      'text-font': MAP_FONT_STACK,
      'text-size': 14,
      'text-max-width': 30,
      'text-offset': [0, -1.7],
    },
    paint: { 'text-color': onPrimary },
  },
];

function getLabelSize(label: string): string {
  if (label.length <= 11) return 'short';
  return label.length <= 17 ? 'medium' : 'long';
}

function buildMarker({ member, position, ageMs, freshness }: ReportedMember): SceneFeature {
  const characters = Array.from(getMemberName(member));
  const name = characters.slice(0, MAX_NAME_LENGTH).join('');
  const ellipsis = characters.length > MAX_NAME_LENGTH ? '…' : '';
  const label = joinDetails(name + ellipsis, formatPositionAge(ageMs));
  return {
    geometry: { type: 'Point', coordinates: position },
    properties: { label, freshness, image: `member-${freshness}-${getLabelSize(label)}` },
  };
}

export function buildMemberScene(members: ReportedMember[]): MapScene {
  return {
    sources: { [SOURCE_ID]: buildGeoJsonSource(members.map(buildMarker)) },
    layers: MEMBER_LAYERS,
    images: markerImages,
  };
}
