import type { UnsavedCapture } from '../../../core/capture/saving/saveQueue';
import { describeRemainingCapacity, describeSessionRecordings } from './summaryTexts';

test.each([
  [0.5, 'No room left'],
  [59.9, 'Room for 59 s'],
  [3599, 'Room for 59 min'],
  [47.9 * 3600, 'Room for 47 h'],
  [14.9 * 86_400, 'Room for 14 days'],
])('%d s of capacity reads "%s"', (remainingSec, expectedText) => {
  expect(describeRemainingCapacity(remainingSec)).toBe(expectedText);
});

test.each<[number, UnsavedCapture['status'][], string]>([
  [0, [], 'No new recordings'],
  [0, ['capturing'], 'First recording'],
  [0, ['saving', 'capturing'], 'Saving 1 recording'],
  [3, ['capturing'], '3 recordings'],
  [3, ['saving'], '3 recordings · 1 saving'],
])('%d saved recordings and the unsaved %j read "%s"', (savedCount, statuses, expectedText) => {
  expect(
    describeSessionRecordings(
      savedCount,
      statuses.map((status) => ({ status })),
    ),
  ).toBe(expectedText);
});
