import { LegendList } from '@legendapp/list/react-native';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { useLayoutEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { EmptyTab } from './EmptyTab';
import { PLAIN_HEADER_OPTIONS } from './headerOptions';
import { SessionRow } from './SessionRow';
import { useListInsets } from './useListInsets';

const SESSION_ROW_HEIGHT = 102;

export function SessionsTab({ header }: { header: ReactElement }): ReactElement {
  const navigation = useAppNavigation();
  const insets = useListInsets();
  const { isLoaded, sessions } = useStore(useServices().sessions.store);

  useLayoutEffect(() => {
    navigation.setOptions({
      ...PLAIN_HEADER_OPTIONS,
      headerRight: () => (
        <Button variant="plain" isInHeader label="Noise diary" onPress={() => navigation.navigate('Diary')} />
      ),
    });
  }, [navigation]);

  if (sessions.length === 0) {
    return (
      <EmptyTab
        header={header}
        isLoaded={isLoaded}
        icon={MoonStar}
        title="No sessions yet"
        description="Each time you arm the trigger, a report of what it heard appears here."
      />
    );
  }
  return (
    <LegendList
      recycleItems
      data={sessions}
      estimatedItemSize={SESSION_ROW_HEIGHT}
      keyExtractor={(session) => session.id}
      renderItem={({ item }) => <SessionRow session={item} />}
      ListHeaderComponent={header}
      contentContainerStyle={insets}
      style={{ flex: 1 }}
    />
  );
}
