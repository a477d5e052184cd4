import { createRecording } from '../../../test/fakes/factories';
import { listIds } from '../../../test/harness/testLibrary';
import { hasLocation } from '../library/recording';
import { createPins } from './pins';

const RECORDINGS = [
  createRecording({ id: 'a', lat: 0, lon: 0 }),
  createRecording({ id: 'b', lat: 0, lon: 0.005 }),
  createRecording({ id: 'c', lat: 0.5, lon: 0.5 }),
  createRecording({ id: 'unlocated' }),
].filter(hasLocation);

function groupIdsByPin(radiusDegrees: number) {
  const bounds = { west: -radiusDegrees, south: -radiusDegrees, east: radiusDegrees, north: radiusDegrees };
  return createPins(RECORDINGS, bounds, { width: 400, height: 400 }).map((pin) => listIds(pin.recordings));
}

test('zero coordinates are a location', () => {
  expect(listIds(RECORDINGS)).toEqual(['a', 'b', 'c']);
});

test('recordings whose pins would overlap share one', () => {
  expect(groupIdsByPin(1)).toEqual([['a', 'b'], ['c']]);
});

test('zooming in separates them and leaves out those beyond the view', () => {
  expect(groupIdsByPin(0.01)).toEqual([['a'], ['b']]);
});
