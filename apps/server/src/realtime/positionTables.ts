import type { LivePosition } from '@wildland/core/location/livePosition';

export type PositionReading = Omit<LivePosition, 'incidentId' | 'userId'>;

export interface PositionTables {
  /** Each member's latest position; no history is kept. */
  positions: {
    incidentId: string;
    userId: string;
    /** Null after the member turned sharing off. */
    reading: PositionReading | null;
    /** The time of the GPS fix, or of turning sharing off. */
    recordedAt: Date;
  };
}
