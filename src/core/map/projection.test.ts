import { createProjection, fitBounds } from './projection';

const PORTRAIT_SIZE = { width: 390, height: 700 };
const LANDSCAPE_SIZE = { width: 844, height: 330 };
const OXFORD = { lat: 51.752, lon: -1.258 };
const SYDNEY = { lat: -33.87, lon: 151.21 };
const FIJI = { lat: -17.7, lon: 178 };
const SAMOA = { lat: -13.8, lon: -172 };

describe.each([PORTRAIT_SIZE, LANDSCAPE_SIZE])('in a view of $width by $height', (size) => {
  test.each([
    ['one location', [OXFORD]],
    ['both hemispheres', [OXFORD, SYDNEY]],
    ['one meridian', [OXFORD, { ...OXFORD, lat: 69.6 }]],
    ['both sides of the antimeridian', [FIJI, SAMOA]],
  ])('the fitted bounds show %s', (_, locations) => {
    const points = locations.map(createProjection(fitBounds(locations, size), size));

    expect(points.filter(({ x, y }) => x > 0 && x < size.width && y > 0 && y < size.height)).toEqual(points);
  });
});

test('bounds take the short way across the antimeridian', () => {
  const { west, east } = fitBounds([FIJI, SAMOA], PORTRAIT_SIZE);

  expect(east - west).toBeLessThan(20);
});

test('north-west is the origin of the view and south-east its far corner', () => {
  const projectLocation = createProjection({ west: -10, south: 40, east: 10, north: 60 }, PORTRAIT_SIZE);

  expect(projectLocation({ lat: 60, lon: -10 })).toEqual({ x: 0, y: 0 });
  expect(projectLocation({ lat: 40, lon: 10 })).toEqual({ x: 390, y: 700 });
});
