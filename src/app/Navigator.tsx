import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { CaptureView } from '../core/capture/captureView';
import { useServices } from '../hooks/useServices';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CalibrateScreen } from '../screens/calibrate/CalibrateScreen';
import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { ListeningBarLayout } from '../screens/capture/status/ListeningBar';
import { ContactScreen } from '../screens/contact/ContactScreen';
import { DetailScreen } from '../screens/detail/DetailScreen';
import { DiaryArchiveScreen } from '../screens/diary/DiaryArchiveScreen';
import { DiaryDetailsScreen } from '../screens/diary/DiaryDetailsScreen';
import { DiaryScreen } from '../screens/diary/DiaryScreen';
import { IncidentScreen } from '../screens/incident/IncidentScreen';
import { IntroScreen } from '../screens/intro/IntroScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import type { RouteParameters } from '../navigation/routes';
import { CleanupScreen } from '../screens/review/CleanupScreen';
import { SimilarScreen } from '../screens/review/SimilarScreen';
import { SuggestionsScreen } from '../screens/review/SuggestionsScreen';
import { SessionReportScreen } from '../screens/sessionReport/SessionReportScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StorageUsageScreen } from '../screens/storageUsage/StorageUsageScreen';
import { TagsScreen } from '../screens/tags/TagsScreen';
import { UpgradeScreen } from '../screens/upgrade/UpgradeScreen';
import { useTheme, type Theme } from '../theme/ThemeProvider';
import { TEXT_VARIANTS } from '../theme/tokens';

const Stack = createNativeStackNavigator<RouteParameters>();

const MICROPHONE_SCREENS: Partial<Record<string, CaptureView['screen']>> = {
  Capture: 'capture',
  Calibrate: 'calibrate',
};

function createNavigationTheme({ colors, colorScheme }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.separator,
      notification: colors.danger,
    },
  };
}

export function Navigator(): ReactElement {
  const { capture, settings, screenDimmer } = useServices();
  const theme = useTheme();
  const navigationRef = useNavigationContainerRef<RouteParameters>();
  const [routeName, setRouteName] = useState('');
  const isIntroSeen = useStore(settings.store, (state) => state.introSeen);
  const isDimmed = useStore(screenDimmer.isDimmed);

  function handleRouteChange(): void {
    const name = navigationRef.getCurrentRoute()?.name ?? '';
    capture.setFocusedScreen(MICROPHONE_SCREENS[name] ?? null);
    setRouteName(name);
  }

  // The error screen replaces the navigator, and must not leave the microphone or the camera on.
  useEffect(() => () => capture.setFocusedScreen(null), [capture]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={createNavigationTheme(theme)}
      onReady={handleRouteChange}
      onStateChange={handleRouteChange}
    >
      <StatusBar hidden={isDimmed} style={routeName === 'Capture' || theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack.Navigator
        screenLayout={({ route, children }) =>
          route.name === 'Capture' ? children : <ListeningBarLayout>{children}</ListeningBarLayout>
        }
        screenOptions={{
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          headerTintColor: theme.colors.accentText,
          headerTitleAlign: 'center',
          headerTitleStyle: { color: theme.colors.text, fontSize: TEXT_VARIANTS.body.fontSize, fontWeight: '600' },
          // iOS 26 would otherwise take a drag on a slider or the scrubber as a swipe back.
          fullScreenGestureEnabled: false,
        }}
      >
        {isIntroSeen ? (
          <>
            <Stack.Screen name="Capture" component={CaptureScreen} options={{ headerShown: false }} />
            <Stack.Screen name="Calibrate" component={CalibrateScreen} />
            <Stack.Screen name="Library" component={LibraryScreen} />
            <Stack.Screen name="Detail" component={DetailScreen} options={{ headerShown: false }} />
            <Stack.Screen name="Similar" component={SimilarScreen} options={{ headerTitle: '' }} />
            <Stack.Screen name="Suggestions" component={SuggestionsScreen} />
            <Stack.Screen name="StorageUsage" component={StorageUsageScreen} options={{ title: 'Space used' }} />
            <Stack.Screen name="Cleanup" component={CleanupScreen} options={{ title: 'Free up space' }} />
            <Stack.Screen name="Map" component={MapScreen} />
            <Stack.Screen name="SessionReport" component={SessionReportScreen} options={{ title: 'Session' }} />
            <Stack.Screen name="Incident" component={IncidentScreen} />
            <Stack.Screen name="Diary" component={DiaryScreen} options={{ title: 'Noise diary' }} />
            <Stack.Screen
              name="DiaryDetails"
              component={DiaryDetailsScreen}
              options={{ title: 'Names and addresses' }}
            />
            <Stack.Screen name="DiaryArchive" component={DiaryArchiveScreen} options={{ title: 'Diary and clips' }} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Tags" component={TagsScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} options={{ title: 'Export and import' }} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Contact" component={ContactScreen} options={{ title: 'Contact developer' }} />
            <Stack.Screen name="Upgrade" component={UpgradeScreen} />
          </>
        ) : (
          <Stack.Screen name="Intro" component={IntroScreen} options={{ headerShown: false }} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
