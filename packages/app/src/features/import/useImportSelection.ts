import { skipToken, useQuery } from '@tanstack/react-query';
import type { ImportCandidate } from '@wildland/core/formats/import/buildCandidates';
import { findDuplicates } from '@wildland/core/formats/import/findDuplicates';
import type { FeatureFields } from '@wildland/core/model/feature';
import { runTask } from '@wildland/core/time/task';
import { useId, useMemo, useState } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { useFeatures } from '../map/useFeatures';
import type { SkipReason } from './skipReasons';

/** Features that start deselected for the same reason. */
interface SkipGroup {
  reason: SkipReason;
  features: FeatureFields[];
  isSkipped: boolean;
}

interface ImportSelection {
  /** False while the features are being compared with those on the destination map. */
  isReady: boolean;
  features: FeatureFields[];
  selectedFeatures: FeatureFields[];
  skipGroups: SkipGroup[];
  skipReasons: Map<FeatureFields, SkipReason>;
  setSelected: (features: FeatureFields[], isSelected: boolean) => void;
}

function applyChoices(
  candidates: ImportCandidate[],
  duplicates: Set<FeatureFields> | undefined,
  choices: Map<FeatureFields, boolean>,
): Pick<ImportSelection, 'selectedFeatures' | 'skipGroups' | 'skipReasons'> {
  const selectedFeatures: FeatureFields[] = [];
  const skipReasons = new Map<FeatureFields, SkipReason>();
  const groupsByReason = new Map<SkipReason, SkipGroup>();
  for (const { feature, exclusionReason } of candidates) {
    const reason = exclusionReason ?? (duplicates?.has(feature) ? 'duplicate' : null);
    const isSelected = choices.get(feature) ?? reason === null;
    if (isSelected) selectedFeatures.push(feature);
    if (!reason) continue;

    skipReasons.set(feature, reason);
    const group = groupsByReason.get(reason) ?? { reason, features: [], isSkipped: true };
    group.features.push(feature);
    group.isSkipped &&= !isSelected;
    groupsByReason.set(reason, group);
  }
  return { selectedFeatures, skipReasons, skipGroups: [...groupsByReason.values()] };
}

/** Which of `candidates` to add to the map of `incidentId`. */
export function useImportSelection(
  candidates: ImportCandidate[],
  incidentId: string | null,
): ImportSelection {
  const { clock } = useRuntime();
  const existingFeatures = useFeatures(incidentId);
  const [choices, setChoices] = useState(() => new Map<FeatureFields, boolean>());
  const features = useMemo(() => candidates.map(({ feature }) => feature), [candidates]);
  const { data: duplicates } = useQuery({
    queryKey: ['importDuplicates', useId(), incidentId],
    queryFn: existingFeatures
      ? ({ signal }) => runTask(findDuplicates(features, existingFeatures), { clock, signal })
      : skipToken,
  });

  return {
    ...useMemo(
      () => applyChoices(candidates, duplicates, choices),
      [candidates, duplicates, choices],
    ),
    isReady: duplicates !== undefined,
    features,
    setSelected(changedFeatures, isSelected) {
      const changes = changedFeatures.map((feature) => [feature, isSelected] as const);
      setChoices(new Map([...choices, ...changes]));
    },
  };
}
