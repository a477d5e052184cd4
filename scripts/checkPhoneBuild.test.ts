import { findModuleProblems } from './checkPhoneBuildBundles';
import {
  comparePermissions,
  findApplicationProblems,
  listIosPermissions,
  mergeAndroidPermissions,
} from './checkPhoneBuildProjects';

function createManifest(...permissions: { 'android:name': string; 'tools:node'?: string }[]) {
  return {
    manifest: { $: { 'xmlns:android': '' }, queries: [], 'uses-permission': permissions.map(($) => ({ $ })) },
  };
}

describe('findModuleProblems', () => {
  test.each(['/dev/standIns/camera.tsx', '/test/fakes/fakeClock.ts', '/node_modules/react-native-maps/src/index.ts'])(
    'reports %s in the Android bundle',
    (modulePath) => {
      expect(findModuleProblems('android', ['/index.ts', modulePath])).toEqual([
        `The android bundle contains ${modulePath}`,
      ]);
    },
  );

  test("accepts a platform's own map library", () => {
    expect(findModuleProblems('ios', ['/index.ts', '/node_modules/react-native-maps/src/index.ts'])).toEqual([]);
  });

  test('reports a source map whose paths have an unexpected root', () => {
    expect(findModuleProblems('ios', ['/project/index.ts'])).toEqual(['The ios source map does not list /index.ts']);
  });
});

describe('mergeAndroidPermissions', () => {
  const libraryManifest = createManifest({ 'android:name': 'VIBRATE' });

  test('includes a permission that only a library declares', () => {
    expect(mergeAndroidPermissions(createManifest(), [libraryManifest])).toEqual(['VIBRATE']);
  });

  test('omits a permission that the app removes', () => {
    const appManifest = createManifest({ 'android:name': 'VIBRATE', 'tools:node': 'remove' });

    expect(mergeAndroidPermissions(appManifest, [libraryManifest])).toEqual([]);
  });
});

test('listIosPermissions lists usage descriptions and background modes', () => {
  const infoPlist =
    '<key>CFBundleName</key><key>NSCameraUsageDescription</key><key>UIBackgroundModes</key><array><string>audio</string></array>';

  expect(listIosPermissions(infoPlist)).toEqual(['NSCameraUsageDescription', 'UIBackgroundModes audio']);
});

test('comparePermissions reports unused and missing permissions', () => {
  expect(comparePermissions('Manifest', ['CAMERA', 'NFC'], ['CAMERA', 'INTERNET'])).toEqual([
    'Manifest declares the unused NFC',
    'Manifest lacks INTERNET',
  ]);
});

test('findApplicationProblems reports missing extraction rules and a missing service', () => {
  expect(
    findApplicationProblems({ $: { 'android:name': '.MainApplication', 'android:allowBackup': 'false' } }),
  ).toEqual([
    'AndroidManifest.xml lacks dataExtractionRules',
    'AndroidManifest.xml must declare only the microphone service, but has []',
  ]);
});
