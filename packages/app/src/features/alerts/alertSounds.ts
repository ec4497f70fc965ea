import arrival from '../../../generated/sounds/arrival.wav';
import proximity from '../../../generated/sounds/proximity.wav';
import type { AlertSound } from '../../services/Notifier';

/** Written by scripts/buildSounds.ts. */
export const ALERT_SOUND_ASSETS: Record<AlertSound, number> = { arrival, proximity };
