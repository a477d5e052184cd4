import { StatusBar } from 'expo-status-bar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useTheme } from '../../theme/ThemeProvider';

const ERROR_TEXTS = {
  unreadable: {
    title: 'Your library could not be opened',
    description: 'Nothing has been deleted. Try again, and if that fails, free up some space and restart your phone.',
  },
  newerFormat: {
    title: 'Update Sound Trigger',
    description: 'Your library was saved by a newer version of the app. Nothing has been changed or deleted.',
  },
  unexpected: {
    title: 'Something went wrong',
    description: 'Your recordings are safe, but the app is not listening now. Try again, then arm the trigger.',
  },
};

interface ErrorScreenProps {
  kind: keyof typeof ERROR_TEXTS;
  onRetry: () => void;
}

/** Shown instead of the navigator. */
export function ErrorScreen({ kind, onRetry }: ErrorScreenProps): ReactElement {
  const { colorScheme } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={[useContentInsets(), { flexGrow: 1, paddingTop: top }]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <MessageView icon={TriangleAlert} {...ERROR_TEXTS[kind]}>
        <Button label="Try again" onPress={onRetry} />
      </MessageView>
    </ScrollView>
  );
}
