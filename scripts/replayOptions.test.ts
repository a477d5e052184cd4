import { parseReplayOptions } from './replayOptions';

test.each([
  ['--trigger level --threshold 0', { mode: 'level', threshold: 0 }],
  ['--trigger level --threshold suggest', { mode: 'suggestedLevel' }],
  ['--trigger adaptive', { mode: 'adaptive', sensitivity: 'medium' }],
  ['--trigger adaptive --sensitivity high', { mode: 'adaptive', sensitivity: 'high' }],
])('parses %s', (args, triggerConfig) => {
  const paths = ['a.wav', 'b.wav'];

  expect(parseReplayOptions([...args.split(' '), ...paths])).toEqual({ triggerConfig, paths });
});

test.each([
  ['--trigger adaptive', 'At least one WAV file is required'],
  ['a.wav', '--trigger must be level or adaptive, received nothing'],
  ['--trigger level a.wav', '--threshold must be a number from 0 to 100 or suggest, received nothing'],
  ['--trigger level --threshold 101 a.wav', 'received "101"'],
  ['--trigger level --threshold loud a.wav', 'received "loud"'],
  ['--trigger level --threshold= a.wav', 'received ""'],
  ['--trigger level --threshold 60 --sensitivity low a.wav', '--sensitivity requires --trigger adaptive'],
  ['--trigger adaptive --threshold 60 a.wav', '--threshold requires --trigger level'],
  ['--trigger adaptive --sensitivity max a.wav', '--sensitivity must be low, medium or high, received "max"'],
  ['--trigger adaptive --verbose a.wav', "Unknown option '--verbose'"],
])('rejects %s', (args, expectedMessage) => {
  expect(() => parseReplayOptions(args.split(' '))).toThrow(expectedMessage);
});
