import { isImageDark } from './isImageDark';

/** 100 grey pixels, of which `whitePixelCount` are white. */
function createImage(luma: number, whitePixelCount = 0) {
  return new Uint8Array(400).fill(luma).fill(255, 0, whitePixelCount * 4);
}

test.each([
  ['a black image', createImage(0), true],
  ['sensor noise', createImage(20), true],
  ['a black image with a standby light', createImage(0, 1), true],
  ['a small subject in the torch beam', createImage(0, 4), false],
  ['a dimly lit scene', createImage(50), false],
])('%s', (_, rgbaBytes, isDark) => {
  expect(isImageDark(rgbaBytes)).toBe(isDark);
});
