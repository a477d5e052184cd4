import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { LoadingView, MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/routes';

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
  const navigation = useAppNavigation();
  return (
    <Screen>
      {header}
      {isLoaded ? (
        <MessageView illustration={<BrandMark icon={icon} />} {...texts}>
          <Button variant="secondary" label="Open camera" onPress={() => navigation.popTo('Capture')} />
          {children}
        </MessageView>
      ) : (
        <LoadingView label="Opening your library" />
      )}
    </Screen>
  );
}
