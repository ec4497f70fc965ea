import type { Position } from '../model/geometry';
import type { Result } from '../result';
import type { CoordinateInputFormat } from './formatCoordinates';

export interface ParsedCoordinates {
  position: Position;
  format: CoordinateInputFormat;
  /** The longitude had no sign or letter and was read as west. The caller offers east instead. */
  isWestAssumed: boolean;
}

/** The error is a message for the user that names the cause. */
export type CoordinatesResult = Result<ParsedCoordinates, string>;
