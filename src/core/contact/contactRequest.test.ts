import { contactRequestSchema, MAX_MESSAGE_LENGTH } from './contactRequest';

const VALID_REQUEST = { message: 'Hello', appVersion: '1.2.3' };

test('trims the message and the reply address', () => {
  const request = contactRequestSchema.parse({ ...VALID_REQUEST, message: ' Hello\n', replyTo: ' user@example.com ' });

  expect(request).toEqual({ ...VALID_REQUEST, replyTo: 'user@example.com' });
});

test.each([undefined, '', '  '])('treats replyTo %p as no address', (replyTo) => {
  expect(contactRequestSchema.parse({ ...VALID_REQUEST, replyTo }).replyTo).toBeUndefined();
});

test.each(['a', '犬', '🐕'])('accepts a message of MAX_MESSAGE_LENGTH times %s', (character) => {
  const message = character.repeat(MAX_MESSAGE_LENGTH);

  expect(contactRequestSchema.parse({ ...VALID_REQUEST, message }).message).toBe(message);
});

test.each([
  ['message', 'is missing', undefined],
  ['message', 'is blank', ' \n'],
  ['message', 'is not a string', 42],
  ['message', 'is too long', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
  ['appVersion', 'is blank', ' '],
  ['appVersion', 'is too long', '1'.repeat(65)],
  ['appVersion', 'has a line break', '1.2.3\nBcc: other@example.com'],
  ['appVersion', 'has a Unicode line separator', '1.2\u20283'],
  ['replyTo', 'is not an address', 'user'],
  ['replyTo', 'lists two addresses', 'user@example.com, other@example.com'],
  ['replyTo', 'has a line break', 'user@example.com\r\nBcc: other@example.com'],
  ['replyTo', 'is too long', `${'a'.repeat(250)}@example.com`],
])('rejects a request whose %s %s', (field, _description, value) => {
  const { error } = contactRequestSchema.safeParse({ ...VALID_REQUEST, [field]: value });

  expect(error?.issues.map(({ path }) => path)).toEqual([[field]]);
});
