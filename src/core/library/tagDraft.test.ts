import { createRecording } from '../../../test/fakes/factories';
import { cycleTagState, getTagState, type TagChanges } from './tagDraft';

test.each([
  [[['fox'], ['fox', 'owl']], true],
  [[['fox'], ['owl']], 'mixed'],
  [[[], ['owl']], false],
])('the state of "fox" in %j is %s', (tagIdLists, expectedState) => {
  const recordings = tagIdLists.map((tagIds) => createRecording({ tagIds }));

  expect(getTagState(recordings, 'fox')).toBe(expectedState);
});

test.each<[boolean | 'mixed', (boolean | undefined)[]]>([
  ['mixed', [true, false, undefined]],
  [true, [false, undefined]],
  [false, [true, undefined]],
])('from the stored state %s a tag cycles through the changes %j', (storedState, expectedChanges) => {
  let changes: TagChanges = new Map();

  const actualChanges = expectedChanges.map(() => {
    changes = cycleTagState(changes, 'fox', storedState);
    return changes.get('fox');
  });

  expect(actualChanges).toEqual(expectedChanges);
});
