import type { Feature } from '@wildland/core/model/feature';
import { router } from 'expo-router';
import { TRANSFER_ACTION } from '../featureTransfer/transferAction';
import type { MapAction } from '../map/moreActions';

export function buildHandOffAction(features: Feature[]): MapAction {
  return {
    ...TRANSFER_ACTION,
    onPress: () =>
      router.push(`/hand-off/send?featureIds=${features.map(({ id }) => id).join(',')}`),
  };
}
