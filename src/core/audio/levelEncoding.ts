import { z } from 'zod';

/** Levels as two hexadecimal digits each. A string is smaller than a JSON array and far faster to validate. */
export const encodedLevelsSchema = z.string().regex(/^[0-9a-f]*$/);

export function encodeLevels(levels: readonly number[]): string {
  return levels.map((level) => Math.round(level).toString(16).padStart(2, '0')).join('');
}

export function decodeLevels(encodedLevels: string): number[] {
  const levels: number[] = [];
  for (let index = 0; index + 2 <= encodedLevels.length; index += 2) {
    levels.push(parseInt(encodedLevels.slice(index, index + 2), 16));
  }
  return levels;
}

/** Returns `count` values, each the maximum of its fraction of `levels`, so that no peak disappears. */
export function resampleLevels(levels: readonly number[], count: number): number[] {
  return Array.from({ length: count }, (_, outputIndex) => {
    const startIndex = Math.floor((outputIndex * levels.length) / count);
    const endIndex = Math.max(startIndex + 1, Math.floor(((outputIndex + 1) * levels.length) / count));
    let maxLevel = 0;
    for (let index = startIndex; index < endIndex; index++) maxLevel = Math.max(maxLevel, levels[index] ?? 0);
    return maxLevel;
  });
}
