import { decodeLevels } from '../../audio/levelEncoding';
import { createEnvelope, createLevelTracer } from './levelTrace';

test('the trace of two hours stays small, and keeps one loud buffer in its minute', () => {
  const tracer = createLevelTracer(0);
  for (let index = 0; index < 72_000; index++) tracer.addLevel(index === 18_300 ? 90 : 20);

  const envelope = decodeLevels(createEnvelope(tracer.getTrace(), 0, 7200));

  expect(decodeLevels(tracer.getTrace()!.levels).length).toBeLessThanOrEqual(1200);
  expect(envelope).toEqual(Array.from({ length: 120 }, (_, minute) => (minute === 30 ? 90 : 20)));
});

test('an envelope reads 0 outside the trace', () => {
  const tracer = createLevelTracer(-0.1);
  [30, 40].forEach(tracer.addLevel);

  expect(decodeLevels(createEnvelope(tracer.getTrace(), -0.2, 0.4))).toEqual([0, 30, 40, 0]);
});
