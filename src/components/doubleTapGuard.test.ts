import { doubleTapGuard } from './doubleTapGuard';

jest.useFakeTimers();

// A distant touch ends the previous test's series of taps.
beforeEach(() => doubleTapGuard.addTouch({ pageX: 1000, pageY: 0, timestamp: 0 }));

function tapControl(repeatKey: string | undefined, timestamp: number, pageY = 0) {
  doubleTapGuard.addTouch({ pageX: 0, pageY, timestamp });
  return doubleTapGuard.acceptPress(repeatKey);
}

test.each([
  ['ignores another control at the same point after 200 ms', 'Disarm', 200, 5, false],
  ['accepts another control at the same point after 500 ms', 'Disarm', 500, 0, true],
  ['accepts a neighbouring control after 200 ms', 'Disarm', 200, 44, true],
  ['accepts the same repeatable control after 200 ms', 'Arm', 200, 0, true],
])('%s', (_description, repeatKey, timestamp, pageY, expected) => {
  tapControl('Arm', 0);

  expect(tapControl(repeatKey, timestamp, pageY)).toBe(expected);
});

test('a control without a repeatKey acts once on a triple tap', () => {
  expect([0, 200, 400].map((timestamp) => tapControl(undefined, timestamp))).toEqual([true, false, false]);
});

test('ignores a control that a touch on no control has uncovered', () => {
  doubleTapGuard.addTouch({ pageX: 0, pageY: 0, timestamp: 0 });

  expect(tapControl('Disarm', 200)).toBe(false);
});

test('accepts a press without a touch after an ignored tap', () => {
  tapControl('Arm', 0);
  tapControl('Disarm', 200);

  expect(doubleTapGuard.acceptPress('Disarm')).toBe(true);
});

test.each([
  [299, true],
  [300, false],
])('%d ms after a press, isSecondTapPossible is %s', (elapsedMs, expected) => {
  tapControl('Arm', 0);

  jest.advanceTimersByTime(elapsedMs);

  expect(doubleTapGuard.isSecondTapPossible.getState()).toBe(expected);
});
