import Constants from 'expo-constants';
import createConfig from '../../app.config';
import { version } from '../../package.json';
import { readBuildConfig } from '../../src/adapters/buildConfig';
import { isIos } from './platform';

jest.mock('expo-constants', () => ({ expoConfig: null }));

afterEach(() => jest.restoreAllMocks());

function createConfigWith(env: Record<string, string>) {
  jest.replaceProperty(process, 'env', env as NodeJS.ProcessEnv);
  return createConfig();
}

function readBuildConfigWith(env: Record<string, string>) {
  Constants.expoConfig = JSON.parse(JSON.stringify(createConfigWith(env)));
  return readBuildConfig();
}

test('a build without settings is the Lite edition with no addresses', () => {
  expect(readBuildConfigWith({})).toEqual({
    edition: 'lite',
    appVersion: version,
    storeUrl: null,
    contactAddress: null,
    contactServerUrl: null,
  });
});

test('the build settings reach the app', () => {
  const buildConfig = readBuildConfigWith({
    APP_EDITION: 'full',
    APP_STORE_URL: 'https://example.test/ios',
    PLAY_STORE_URL: 'https://example.test/android',
    CONTACT_SERVER_URL: 'https://example.test/api',
    CONTACT_ADDRESS: 'help@example.test',
  });

  expect(buildConfig).toMatchObject({
    edition: 'full',
    storeUrl: isIos ? 'https://example.test/ios' : 'https://example.test/android',
    contactServerUrl: 'https://example.test/api',
    contactAddress: 'help@example.test',
  });
});

test.each(['lite', 'full'])('the %s edition has its own identifiers', (edition) => {
  const identifier = `app.soundtrigger.${edition}`;

  expect(createConfigWith({ APP_EDITION: edition })).toMatchObject({
    ios: { bundleIdentifier: identifier },
    android: { package: identifier },
  });
});

test('the iOS build adopts the scene life cycle', () => {
  expect(createConfigWith({}).plugins).toContainEqual(['expo-build-properties', { ios: { enableSceneSupport: true } }]);
});

test.each([
  ['APP_EDITION', 'pro'],
  ['CONTACT_SERVER_URL', 'localhost:3000'],
  ['CONTACT_ADDRESS', 'help'],
])('%s=%s is an error that names the setting', (name, value) => {
  expect(() => createConfigWith({ [name]: value })).toThrow(name);
});
