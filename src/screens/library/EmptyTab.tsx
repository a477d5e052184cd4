import type { LucideIcon } from 'lucide-react-native';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement, ReactNode } from 'react';
import { BrandMark } from '../../components/BrandMark';
import { LoadingView, MessageView } from '../../components/MessageView';
import { OpenCaptureButton } from '../../components/OpenCaptureButton';
import { Screen } from '../../components/Screen';
import { useCaptureSettings } from '../../hooks/useCaptureSettings';
import { LIBRARY_TITLE } from './headerOptions';

interface EmptyTabProps {
  header: ReactElement;
  isLoaded: boolean;
  title: string;
  description?: string;
  icon?: LucideIcon;
  /** Further actions. */
  children?: ReactNode;
}

export function EmptyTab({ header, isLoaded, icon, children, ...texts }: EmptyTabProps): ReactElement {
  const modeIcon = useCaptureSettings().mode === 'audio' ? Mic : Video;
  return (
    <Screen collapsedTitle={LIBRARY_TITLE}>
      {header}
      {isLoaded ? (
        <MessageView illustration={<BrandMark icon={icon ?? modeIcon} />} {...texts}>
          <OpenCaptureButton />
          {children}
        </MessageView>
      ) : (
        <LoadingView label="Opening your library" />
      )}
    </Screen>
  );
}
