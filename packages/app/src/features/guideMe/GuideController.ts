import { getGuidance } from '@wildland/core/location/guidance';
import type { LocationFix } from '@wildland/core/location/locationFix';
import { featureCollection, getMapPartition } from '../../data/collections';
import type { Runtime } from '../../runtime/runtime';
import { announceEvent } from '../location/announceEvent';
import { getMemberPositions } from '../sharing/MemberPositions';
import { getTargetIncidentId, guideSessionSetting, resolveTarget } from './guideTarget';

/** Announces arrival once per session, whether or not the Guide me screen is open. */
export class GuideController {
  constructor(private readonly runtime: Runtime) {}

  isAwaitingArrival(): boolean {
    return this.runtime.settings.getValue(guideSessionSetting)?.hasArrived === false;
  }

  async handleFixes(fixes: LocationFix[]): Promise<void> {
    const { documents, settings } = this.runtime;
    const session = settings.getValue(guideSessionSetting);
    if (!session || session.hasArrived) return;

    const partition = getMapPartition(getTargetIncidentId(session.target));
    const features = await documents.openLiveQuery(featureCollection, partition);
    // While the query opened, the user may have stopped, or another fix may have arrived.
    if (settings.getValue(guideSessionSetting) !== session) return;

    const { positions } = getMemberPositions(this.runtime).state.getState();
    const target = resolveTarget(session.target, features.getDocuments(), positions);
    if (!target || !fixes.some((fix) => getGuidance(fix, target.geometry).hasArrived)) return;

    await Promise.all([
      settings.setValue(guideSessionSetting, { ...session, hasArrived: true }),
      announceEvent(this.runtime, {
        kind: 'arrival',
        title: 'You’ve arrived',
        body: 'You reached your Guide me destination.',
        path: '/guide-me',
      }),
    ]);
  }
}
