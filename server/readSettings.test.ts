import { readSettings } from './readSettings';

const ENVIRONMENT = {
  PORT: '8080',
  SMTP_URL: 'smtps://app:secret@smtp.example.com',
  CONTACT_FROM: 'Sound Trigger <app@example.com>',
  CONTACT_TO: 'developer@example.com',
};

test('reads the required settings', () => {
  expect(readSettings(ENVIRONMENT)).toEqual({
    host: '0.0.0.0',
    port: 8080,
    smtp: { url: ENVIRONMENT.SMTP_URL, from: ENVIRONMENT.CONTACT_FROM, to: ENVIRONMENT.CONTACT_TO },
  });
});

test('reads HOST', () => {
  expect(readSettings({ ...ENVIRONMENT, HOST: '127.0.0.1' }).host).toBe('127.0.0.1');
});

test('reads TRUST_PROXY as a list', () => {
  const settings = readSettings({ ...ENVIRONMENT, TRUST_PROXY: 'loopback, 192.0.2.0/24,2001:db8::1' });

  expect(settings.trustedProxies).toEqual(['loopback', '192.0.2.0/24', '2001:db8::1']);
});

test('names every missing variable', () => {
  expect(() => readSettings({})).toThrow(
    'PORT is not set; SMTP_URL is not set; CONTACT_FROM is not set; CONTACT_TO is not set',
  );
});

test('treats a blank variable as missing', () => {
  expect(() => readSettings({ ...ENVIRONMENT, PORT: ' ' })).toThrow(/^PORT is not set$/);
});

test.each([
  ['HOST', 'http://localhost'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['SMTP_URL', 'smtp.example.com'],
  ['SMTP_URL', 'smtp://'],
  ['CONTACT_TO', 'developer'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
])('rejects %s=%s', (name, value) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} must be`);
});

test('does not quote an invalid SMTP_URL', () => {
  expect(() => readSettings({ ...ENVIRONMENT, SMTP_URL: 'https://app:secret@example.com' })).toThrow(
    new Error('SMTP_URL must be an smtp:// or smtps:// URL'),
  );
});
