import { BUFFER_DURATION_MS } from '../../ports/microphone';
import { SECOND_MS } from '../time/units';

export function convertSecToBufferCount(durationSec: number): number {
  return Math.round((durationSec * SECOND_MS) / BUFFER_DURATION_MS);
}
