import { createDoubleTapGuard } from './doubleTapGuard';

function createTapper() {
  const guard = createDoubleTapGuard();
  function tapControl(repeatKey: string | undefined, timestamp: number, pageY = 0) {
    guard.addTouch({ pageX: 0, pageY, timestamp });
    return guard.acceptPress(repeatKey);
  }
  return { guard, tapControl };
}

test.each([
  ['ignores another control at the same point after 200 ms', 'Disarm', 200, 5, false],
  ['accepts another control at the same point after 500 ms', 'Disarm', 500, 0, true],
  ['accepts a neighbouring control after 200 ms', 'Disarm', 200, 44, true],
  ['accepts the same repeatable control after 200 ms', 'Arm', 200, 0, true],
])('%s', (_description, repeatKey, timestamp, pageY, expected) => {
  const { tapControl } = createTapper();
  tapControl('Arm', 0);

  expect(tapControl(repeatKey, timestamp, pageY)).toBe(expected);
});

test('a control without a repeatKey acts once on a triple tap', () => {
  const { tapControl } = createTapper();

  expect([0, 200, 400].map((timestamp) => tapControl(undefined, timestamp))).toEqual([true, false, false]);
});

test('ignores a control that a touch on no control has uncovered', () => {
  const { guard, tapControl } = createTapper();
  guard.addTouch({ pageX: 0, pageY: 0, timestamp: 0 });

  expect(tapControl('Disarm', 200)).toBe(false);
});

test('accepts a press without a touch after an ignored tap', () => {
  const { guard, tapControl } = createTapper();
  tapControl('Arm', 0);
  tapControl('Disarm', 200);

  expect(guard.acceptPress('Disarm')).toBe(true);
});
