import type { LocationFix } from '@wildland/core/location/locationFix';
import { shouldStorePoint } from '@wildland/core/location/track';
import type { Feature, NewFeature } from '@wildland/core/model/feature';
import { createStore } from 'zustand/vanilla';
import type { Runtime } from '../../runtime/runtime';
import {
  getRecordedDurationMs,
  recordingCollection,
  trackPointCollection,
  type Recording,
} from './trackCollections';

/** Records a track. Each point is committed as it arrives, so a crash loses nothing. */
export class TrackRecorder {
  /** Mirrors the committed recording. */
  readonly state = createStore<{ recording: Recording | null }>(() => ({ recording: null }));
  private readonly pendingFixes: LocationFix[] = [];

  constructor(private readonly runtime: Pick<Runtime, 'clock' | 'documents' | 'features'>) {}

  async loadRecording(): Promise<void> {
    const query = await this.runtime.documents.openLiveQuery(recordingCollection);
    const copyRecording = (): void =>
      this.state.setState({ recording: query.getDocuments()[0] ?? null });
    query.subscribe(copyRecording);
    copyRecording();
  }

  isRecording(): boolean {
    const { recording } = this.state.getState();
    return recording !== null && recording.resumedAt !== null;
  }

  /** Does nothing if a track is already in progress. */
  startRecording(incidentId: string | null): Promise<void> {
    const { documents, clock } = this.runtime;
    return documents.writeBatch(async (batch) => {
      if ((await documents.readDocuments(recordingCollection)).length > 0) return;
      batch.putDocument(recordingCollection, {
        incidentId,
        resumedAt: clock.getTimeMs(),
        earlierDurationMs: 0,
        pauseCount: 0,
        pointCount: 0,
      });
    });
  }

  pauseRecording(): Promise<void> {
    return this.updateRecording((recording, nowMs) => ({
      resumedAt: null,
      earlierDurationMs: getRecordedDurationMs(recording, nowMs),
      pauseCount: recording.pauseCount + 1,
    }));
  }

  resumeRecording(): Promise<void> {
    return this.updateRecording(({ resumedAt }, nowMs) => ({ resumedAt: resumedAt ?? nowMs }));
  }

  /** The feature is committed first, so a crash between the two writes cannot lose the track. */
  async saveTrack(incidentId: string | null, newFeature: NewFeature): Promise<Feature> {
    const feature = await this.runtime.features.createFeature(incidentId, {
      ...newFeature,
      captureMethod: 'track',
    });
    await this.discardRecording();
    return feature;
  }

  discardRecording(): Promise<void> {
    return this.runtime.documents.writeBatch((batch) => {
      const { recording } = this.state.getState();
      if (!recording) return;
      batch.removeDocument(recordingCollection, recordingCollection.getId(recording));
      for (let index = 0; index < recording.pointCount; index++) {
        batch.removeDocument(trackPointCollection, String(index));
      }
    });
  }

  async handleFixes(newFixes: LocationFix[]): Promise<void> {
    if (!this.isRecording()) return;
    this.pendingFixes.push(...newFixes);
    await this.runtime.documents.writeBatch((batch) => {
      // When a commit takes longer than the interval between fixes, the next one takes them all.
      const fixes = this.pendingFixes.splice(0);
      const { recording } = this.state.getState();
      if (!recording?.resumedAt) return;

      let { lastPoint, pointCount } = recording;
      for (const { position, accuracyM, timeMs } of fixes) {
        const point = { position, accuracyM, timeMs, pauseCount: recording.pauseCount };
        if (timeMs < recording.resumedAt || !shouldStorePoint(lastPoint, point)) continue;
        batch.putDocument(trackPointCollection, { ...point, index: pointCount });
        lastPoint = point;
        pointCount += 1;
        batch.putDocument(recordingCollection, { ...recording, lastPoint, pointCount });
      }
    });
  }

  private updateRecording(
    getChanges: (recording: Recording, nowMs: number) => Partial<Recording>,
  ): Promise<void> {
    const { documents, clock } = this.runtime;
    return documents.writeBatch((batch) => {
      const { recording } = this.state.getState();
      if (!recording) return;
      const changes = getChanges(recording, clock.getTimeMs());
      batch.putDocument(recordingCollection, { ...recording, ...changes });
    });
  }
}
