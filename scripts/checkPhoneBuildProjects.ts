import { AndroidConfig } from 'expo/config-plugins';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { Edition } from '../src/ports/adapters';
import {
  EXCLUDED_LIBRARIES,
  PHONE_PLATFORMS,
  type PhonePlatform,
  PROJECT_DIRECTORY,
  runTool,
} from './checkPhoneBuildTools';

// docs/releasing.md gives the reason for each permission.
const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'UIBackgroundModes audio',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_ANDROID_SERVICES = [
  {
    'android:name': 'com.swmansion.audioapi.system.CentralizedForegroundService',
    'android:foregroundServiceType': 'microphone',
    'android:stopWithTask': 'false',
  },
];
/** Linked on one platform only, where the app needs them. */
const REQUIRED_LIBRARIES: Record<PhonePlatform, string[]> = {
  ios: ['@dr.pogodin/react-native-fs', 'react-native-zip-archive', 'expo-notifications'],
  android: ['@dr.pogodin/react-native-fs', 'react-native-zip-archive', 'document-listing'],
};

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'react-native.config.js'];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;
type ExpoModule = { packageName: string; projects?: { sourceDir: string }[] };
type LinkedLibraries = Record<string, { platforms: { android?: { sourceDir: string } } }>;

/** Generates the edition's Xcode and Gradle projects in `outputDirectory` and returns their problems. */
export async function findNativeProjectProblems(edition: Edition, outputDirectory: string): Promise<string[]> {
  // `expo prebuild` writes beside app.config.ts and edits package.json, so it runs on a copy.
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install'], outputDirectory, { APP_EDITION: edition });

  const readProjectFile = (filePath: string): string => readFileSync(path.join(outputDirectory, filePath), 'utf8');
  const infoPlist = readProjectFile('ios/SoundTrigger/Info.plist');
  const appManifest = await readManifest(path.join(outputDirectory, 'android/app'));
  const libraryManifests = await Promise.all(listAndroidLibraryDirectories().map(readManifest));
  const androidPermissions = mergeAndroidPermissions(appManifest, libraryManifests);

  const problems = [
    ...comparePermissions('Info.plist', listIosPermissions(infoPlist), EXPECTED_IOS_PERMISSIONS),
    ...comparePermissions('AndroidManifest.xml', androidPermissions, EXPECTED_ANDROID_PERMISSIONS),
    ...findApplicationProblems(AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest)),
  ];
  if (readProjectFile('ios/SoundTrigger/SoundTrigger.entitlements').includes('aps-environment')) {
    problems.push('SoundTrigger.entitlements declares the unused aps-environment');
  }
  const extractionRules = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
  if (!/<device-transfer>.*<exclude domain="file" path="\."/s.test(extractionRules)) {
    problems.push('data_extraction_rules.xml allows device-to-device transfer of files');
  }
  return problems.map((problem) => `${edition}: ${problem}`);
}

export function findApplicationProblems(application: AndroidConfig.Manifest.ManifestApplication): string[] {
  const problems: string[] = [];
  if (application.$['android:allowBackup'] !== 'false') problems.push('AndroidManifest.xml allows backups');
  if (!application.$['android:dataExtractionRules']) problems.push('AndroidManifest.xml lacks dataExtractionRules');
  const services = (application.service ?? []).map(({ $ }) => ({ ...$ }));
  if (!isDeepStrictEqual(services, EXPECTED_ANDROID_SERVICES)) {
    problems.push(`AndroidManifest.xml must declare only the microphone service, but has ${JSON.stringify(services)}`);
  }
  return problems;
}

export function findLinkedLibraryProblems(): string[] {
  return PHONE_PLATFORMS.flatMap((platform) => {
    const linkedNames = new Set([
      ...Object.keys(getLinkedLibraries(platform)),
      ...listExpoModules(platform).map(({ packageName }) => packageName),
    ]);
    return [
      ...EXCLUDED_LIBRARIES[platform]
        .filter((name) => linkedNames.has(name))
        .map((name) => `${platform} links ${name}`),
      ...REQUIRED_LIBRARIES[platform]
        .filter((name) => !linkedNames.has(name))
        .map((name) => `${platform} does not link ${name}`),
    ];
  });
}

/** Each background mode counts as a permission. */
export function listIosPermissions(infoPlist: string): string[] {
  const modesXml = /<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s.exec(infoPlist)?.[1] ?? '';
  return [
    ...(infoPlist.match(/(?<=<key>)\w+UsageDescription(?=<\/key>)/g) ?? []),
    ...(modesXml.match(/(?<=<string>)[^<]+/g) ?? []).map((mode) => `UIBackgroundModes ${mode}`),
  ];
}

/** As Gradle merges them: every manifest's permissions, except those that the app marks `tools:node="remove"`. */
export function mergeAndroidPermissions(appManifest: AndroidManifest, libraryManifests: AndroidManifest[]): string[] {
  const permissions = new Set<string>();
  for (const { manifest } of [...libraryManifests, appManifest]) {
    for (const element of [...(manifest['uses-permission-sdk-23'] ?? []), ...(manifest['uses-permission'] ?? [])]) {
      if (element.$['tools:node'] === 'remove') permissions.delete(element.$['android:name']);
      else permissions.add(element.$['android:name']);
    }
  }
  return [...permissions];
}

export function comparePermissions(fileName: string, actual: string[], expected: string[]): string[] {
  return [
    ...actual.filter((name) => !expected.includes(name)).map((name) => `${fileName} declares the unused ${name}`),
    ...expected.filter((name) => !actual.includes(name)).map((name) => `${fileName} lacks ${name}`),
  ];
}

function readManifest(gradleProjectDirectory: string): Promise<AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(path.join(gradleProjectDirectory, MANIFEST_PATH));
}

/** The Gradle projects of linked npm packages that have a manifest. Maven dependencies are not available offline. */
function listAndroidLibraryDirectories(): string[] {
  const expoProjects = listExpoModules('android').flatMap(({ projects }) => projects ?? []);
  const otherProjects = Object.values(getLinkedLibraries('android')).flatMap(
    ({ platforms }) => platforms.android ?? [],
  );
  return [...expoProjects, ...otherProjects]
    .map(({ sourceDir }) => sourceDir)
    .filter((directory) => existsSync(path.join(directory, MANIFEST_PATH)));
}

function listExpoModules(platform: PhonePlatform): ExpoModule[] {
  return runAutolinking<{ modules: ExpoModule[] }>('resolve', platform === 'ios' ? 'apple' : platform).modules;
}

function getLinkedLibraries(platform: PhonePlatform): LinkedLibraries {
  return runAutolinking<{ dependencies: LinkedLibraries }>('react-native-config', platform).dependencies;
}

function runAutolinking<T>(command: string, platform: PhonePlatform | 'apple'): T {
  return JSON.parse(
    runTool('expo-modules-autolinking', [command, '--platform', platform, '--json'], PROJECT_DIRECTORY),
  );
}
