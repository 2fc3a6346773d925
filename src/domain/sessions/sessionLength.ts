import { clamp } from '../numbers';
import { MAX_SESSION_MINUTES } from './session';

export const PRESET_MINUTES = [10, 15, 25, 45, 60, 90];

const COARSE_STEP_THRESHOLD_MINUTES = 90;

/** Returns the next length in `direction`: a multiple of 5 minutes, or of 15 above 90 minutes. */
export function stepSessionMinutes(minutes: number, direction: 1 | -1, minMinutes: number): number {
  const step = minutes + direction > COARSE_STEP_THRESHOLD_MINUTES ? 15 : 5;
  const stepIndex = direction > 0 ? Math.floor(minutes / step) : Math.ceil(minutes / step);
  return clamp((stepIndex + direction) * step, minMinutes, MAX_SESSION_MINUTES);
}
