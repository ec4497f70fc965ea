import { getGuidance, type Guidance } from '@wildland/core/location/guidance';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import { getMemberName } from '@wildland/core/model/member';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/useRuntime';
import { useMembers } from '../incidents/useIncidents';
import { useOwnFix } from '../location/useOwnFix';
import { useFeatures } from '../map/useFeatures';
import { getMemberPositions } from '../sharing/MemberPositions';
import {
  getTargetIncidentId,
  resolveTarget,
  type GuideTarget,
  type ResolvedTarget,
} from './guideTarget';

export interface GuidanceView {
  name: string;
  /** Null when the target no longer exists; undefined while loading. */
  resolvedTarget: ResolvedTarget | null | undefined;
  /** Null without a fix or a target. */
  guidance: Guidance | null;
}

/** Follows both the user and the target as they move. */
export function useGuidance(target: GuideTarget): GuidanceView {
  const incidentId = getTargetIncidentId(target);
  const features = useFeatures(incidentId);
  const members = useMembers(incidentId);
  const positions = useStore(getMemberPositions(useRuntime()).state, (state) => state.positions);
  const fix = useOwnFix();

  const resolvedTarget = useMemo(
    () => features && resolveTarget(target, features, positions),
    [target, features, positions],
  );
  const geometry = resolvedTarget?.geometry;
  const guidance = useMemo(
    () => (fix && geometry ? getGuidance(fix, geometry) : null),
    [fix, geometry],
  );

  function findName(): string | undefined {
    if (target.type === 'position') return target.name;
    if (target.type === 'feature')
      return resolvedTarget?.feature && getFeatureTitle(resolvedTarget.feature);
    const member = members.find(({ userId }) => userId === target.userId);
    return member && getMemberName(member);
  }

  return { name: findName() ?? 'Guide me', resolvedTarget, guidance };
}
