import MoonStar from 'lucide-react-native/icons/moon-star';
import Plus from 'lucide-react-native/icons/plus';
import { useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { AddIncidentSheet } from '../../../components/incidents/AddIncidentSheet';
import { Screen } from '../../../components/Screen';
import { listWeeks } from '../../../core/sessions/nights';
import { useAllSessions } from '../../../hooks/useReports';
import { useServices } from '../../../hooks/useServices';
import { useAppNavigation } from '../../../navigation/routes';
import { SPACING } from '../../../theme/tokens';
import { EmptyTab } from '../EmptyTab';
import { LIBRARY_TITLE, PLAIN_HEADER_OPTIONS } from '../headerOptions';
import { SessionWeeks } from './SessionWeeks';

function AddIncidentButton(): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <Button variant="plain" icon={Plus} label="Add an incident by hand" onPress={() => setIsAdding(true)} />
      {isAdding && <AddIncidentSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}

export function SessionsTab({ header }: { header: ReactElement }): ReactElement {
  const navigation = useAppNavigation();
  const isLoaded = useStore(useServices().sessions.store, (state) => state.isLoaded);
  const sessions = useAllSessions();
  const weeks = useMemo(() => listWeeks(sessions), [sessions]);
  const [selectedWeekIndex, setSelectedWeekIndex] = useState(0);
  const weekIndex = Math.min(selectedWeekIndex, weeks.length - 1);
  const week = weeks[weekIndex];

  useLayoutEffect(() => {
    navigation.setOptions({
      ...PLAIN_HEADER_OPTIONS,
      headerRight: () => (
        <Button
          variant="plain"
          isInHeader
          label="Noise diary"
          onPress={() => navigation.navigate('Diary', week && { range: week })}
        />
      ),
    });
  }, [navigation, week]);

  if (sessions.length === 0) {
    return (
      <EmptyTab
        header={header}
        isLoaded={isLoaded}
        icon={MoonStar}
        title="No sessions yet"
        description="Each time you arm the trigger, a report of what it heard appears here."
      >
        <AddIncidentButton />
      </EmptyTab>
    );
  }
  return (
    <Screen collapsedTitle={LIBRARY_TITLE}>
      <View style={styles.header}>{header}</View>
      <SessionWeeks sessions={sessions} weeks={weeks} weekIndex={weekIndex} onWeekIndexChange={setSelectedWeekIndex} />
      <AddIncidentButton />
    </Screen>
  );
}

// `header` has its own bottom padding.
const styles = StyleSheet.create({ header: { marginBottom: -SPACING.sm } });
