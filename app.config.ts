import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidManifest,
  withAndroidStyles,
  withDangerousMod,
  withEntitlementsPlist,
  XML,
} from 'expo/config-plugins';
import { z } from 'zod';
import { version } from './package.json';

const APP_IDENTIFIERS = { lite: 'app.soundtrigger.lite', full: 'app.soundtrigger.full' };

const ICON_COLOR = '#ffb829';
const BACKGROUND_COLORS = { light: '#f6f5f2', dark: '#0c0d10' };
const ACCENT_TEXT_COLORS = { light: '#925a00', dark: '#ffb829' };

const PERMISSION_TEXTS = {
  camera: 'Sound Trigger uses the camera to record a video or take a photo when it hears a sound.',
  microphone: 'Sound Trigger listens for the sound that starts a recording, and records that sound with it.',
  location: 'Sound Trigger saves where each recording was made, so that you can see it on a map.',
  photos: 'Sound Trigger adds the recordings you choose to your photo library.',
  motion: 'Sound Trigger senses how you hold the phone, so that recordings are the right way up.',
};

/** Described in docs/releasing.md. */
const buildSettingsSchema = z.object({
  APP_EDITION: z.enum(['lite', 'full']).default('lite'),
  APP_STORE_URL: z.url().optional(),
  PLAY_STORE_URL: z.url().optional(),
  CONTACT_SERVER_URL: z.url({ protocol: /^https?$/ }).optional(),
  CONTACT_ADDRESS: z.email().optional(),
});

function readBuildSettings(): z.infer<typeof buildSettingsSchema> {
  const result = buildSettingsSchema.safeParse(process.env);
  if (!result.success) throw new Error(`Invalid build settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export default function createConfig(): ExpoConfig {
  const settings = readBuildSettings();
  const appIdentifier = APP_IDENTIFIERS[settings.APP_EDITION];

  const config: ExpoConfig = {
    name: 'Sound Trigger',
    slug: 'sound-trigger',
    version,
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    extra: {
      edition: settings.APP_EDITION,
      appStoreUrl: settings.APP_STORE_URL,
      playStoreUrl: settings.PLAY_STORE_URL,
      contactServerUrl: settings.CONTACT_SERVER_URL,
      contactAddress: settings.CONTACT_ADDRESS,
    },
    ios: {
      bundleIdentifier: appIdentifier,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Expo's `orientation: 'default'` would add upside-down portrait.
        UISupportedInterfaceOrientations: [
          'UIInterfaceOrientationPortrait',
          'UIInterfaceOrientationLandscapeLeft',
          'UIInterfaceOrientationLandscapeRight',
        ],
      },
    },
    android: {
      package: appIdentifier,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        // The foreground has one colour, and Android uses only a monochrome icon's alpha channel.
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: ICON_COLOR,
      },
      // Libraries and Expo's template declare these for features that the app does not use.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.ACTIVITY_RECOGNITION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_SETTINGS',
      ],
    },
    plugins: [
      // Without the scene life cycle, which Expo SDK 57 leaves off, an Xcode 27 build crashes at launch on iOS 27.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-camera',
        {
          cameraPermission: PERMISSION_TEXTS.camera,
          microphonePermission: PERMISSION_TEXTS.microphone,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'react-native-audio-api',
        {
          iosMicrophonePermission: PERMISSION_TEXTS.microphone,
          iosBackgroundMode: true,
          androidForegroundService: true,
          androidFSTypes: ['microphone'],
          // A session outlasts a swipe in the list of recent apps. Its notification can still stop it.
          androidFSStopWithTask: false,
          androidPermissions: [
            'android.permission.FOREGROUND_SERVICE',
            'android.permission.FOREGROUND_SERVICE_MICROPHONE',
            'android.permission.POST_NOTIFICATIONS',
            'android.permission.RECORD_AUDIO',
          ],
        },
      ],
      // The app never asks for motion activity or to read the photo library. App Store Connect still requires both
      // texts, because linked libraries refer to those APIs.
      [
        'expo-location',
        {
          locationWhenInUsePermission: PERMISSION_TEXTS.location,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: PERMISSION_TEXTS.motion,
        },
      ],
      [
        'expo-media-library',
        {
          savePhotosPermission: PERMISSION_TEXTS.photos,
          photosPermission: PERMISSION_TEXTS.photos,
          granularPermissions: [],
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 260,
          backgroundColor: BACKGROUND_COLORS.light,
          dark: { image: './assets/splash.png', backgroundColor: BACKGROUND_COLORS.dark },
          // Android crops the image to a circle of 192 dp.
          android: { imageWidth: 184 },
        },
      ],
    ],
  };
  return withoutPushEntitlement(withoutAndroidDataExtraction(withAndroidAccentColor(config)));
}

/** expo-notifications always adds this entitlement. The app posts only local notifications, which do not need it. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

/** From Android 12 on, `allowBackup: false` no longer stops device-to-device transfer. Expo has no setting for it. */
function withoutAndroidDataExtraction(config: ExpoConfig): ExpoConfig {
  const resourceName = 'xml/data_extraction_rules';
  const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  }));
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@${resourceName}`;
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: `${mod.modRequest.platformProjectRoot}/app/src/main/res/${resourceName}.xml`,
        xml: { 'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } } },
      });
      return mod;
    },
  ]);
}

/** Android's date and time dialogs and text handles take this colour. Expo has no setting for it. */
function withAndroidAccentColor(config: ExpoConfig): ExpoConfig {
  const { Colors, Styles } = AndroidConfig;
  const name = 'colorAccent';
  config = withAndroidColors(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name, value: ACCENT_TEXT_COLORS.light });
    return mod;
  });
  config = withAndroidColorsNight(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name, value: ACCENT_TEXT_COLORS.dark });
    return mod;
  });
  return withAndroidStyles(config, (mod) => {
    const item = { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` };
    mod.modResults = Styles.assignStylesValue(mod.modResults, item);
    return mod;
  });
}
