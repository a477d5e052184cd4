import { z } from 'zod';

export const epochMsSchema = z.number().min(0).max(Date.UTC(9999, 0));

export const periodSchema = z.object({ startMs: epochMsSchema, endMs: epochMsSchema });
export type Period = z.infer<typeof periodSchema>;

export function getDurationMs(period: Period): number {
  return period.endMs - period.startMs;
}
