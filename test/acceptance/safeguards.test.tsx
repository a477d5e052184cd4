import { screen } from '@testing-library/react-native';
import { SHARE_DIRECTORY } from '../../src/ports/media';
import { openCapture, openScreen } from './steps';

test('arming frees the space that shared copies take', async () => {
  const app = await openCapture();
  app.phone.files.writeFile(`${SHARE_DIRECTORY}/clip.mp4`, Uint8Array.of(1));

  await app.press('Arm');

  expect(await app.phone.files.listFileNames(SHARE_DIRECTORY)).toEqual([]);
});

test('saving more than 20 recordings to Photos asks first', async () => {
  const recordings = Object.fromEntries(Array.from({ length: 21 }, (_, index) => [`21:${10 + index}`, {}]));

  const app = await openScreen({ recordings }, 'Library', 'Select', 'Select all', 'Save to Photos');

  expect(screen.getByText('Save 21 recordings to Photos?')).toBeOnTheScreen();
  expect(app.phone.photoLibrary.savedPaths).toEqual([]);
});
