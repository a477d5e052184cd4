import { createRecording, createTag } from '../../../test/fakes/factories';
import { describeOrigin, getRowTexts } from './recordingText';

const TAGS = [createTag({ name: 'Barking' }), createTag({ name: 'Garden' })];

test.each([
  [{ trigger: 'sound', peakAboveBackgroundDb: 26.6 }, '27 dB above background'],
  [{ trigger: 'sound', triggerLevel: 78 }, 'Sound · level 78'],
  [{ trigger: 'sound', triggerLevel: 0 }, 'Faint sound'],
  [{ trigger: 'manual' }, 'Manual'],
  [{ trigger: 'unknown' }, 'Recovered'],
] as const)('the origin of %j is "%s"', (overrides, expectedText) => {
  expect(describeOrigin(createRecording(overrides))).toBe(expectedText);
});

test.each([
  ['its note, on one line', ' Both\ndogs', TAGS, { title: 'Both dogs', details: ['05:09', '0:12', 'Barking, Garden'] }],
  ['its tags without a note', '', TAGS, { title: 'Barking, Garden', details: ['05:09', '0:12'] }],
  ['its time without either', '', [], { title: '05:09', details: ['0:12'] }],
  ['its time if the note is white space', ' \n', [], { title: '05:09', details: ['0:12'] }],
])("a row's title is %s", (_, note, tags, expectedTexts) => {
  expect(getRowTexts(createRecording({ note }), tags, '05:09')).toEqual(expectedTexts);
});
