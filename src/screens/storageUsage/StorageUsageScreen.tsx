import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { LoadingView } from '../../components/MessageView';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { formatBytes, formatCount } from '../../core/format/quantities';
import { sumSizeBytes } from '../../core/library/recording';
import { listCleanupCandidates } from '../../core/library/storageUsage';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { UsageCard } from './UsageCard';

const AGE_OPTIONS = [2, 7, 30, 90].map((dayCount) => ({ value: dayCount, label: `${dayCount} days` }));
const DEFAULT_MIN_AGE_DAYS = 7;

export function StorageUsageScreen({ navigation }: ScreenProps<'StorageUsage'>): ReactElement {
  const { adapters, library } = useServices();
  const { isLoaded, recordings } = useStore(library.store);
  const [minAgeDays, setMinAgeDays] = useState(DEFAULT_MIN_AGE_DAYS);
  const candidates = listCleanupCandidates(recordings, minAgeDays, adapters.clock.getEpochMs());
  const hasCandidates = candidates.length > 0;
  const candidateText = formatCount(candidates.length, 'recording');

  if (!isLoaded) return <LoadingView label="Opening your library" />;
  return (
    <Screen
      largeTitle="Space used"
      footer={
        <Button
          label={hasCandidates ? `Review ${candidateText}` : 'Nothing to review'}
          isDisabled={!hasCandidates}
          onPress={() => navigation.navigate('Cleanup', { minAgeDays })}
        />
      }
    >
      <UsageCard recordings={recordings} />
      <Section
        title="Free up space"
        footnote="Nothing is deleted automatically. Reports and the noise diary keep their figures when you delete recordings."
      >
        <View style={styles.ageChoice}>
          <Text>No tag or note, and older than</Text>
          <SegmentedControl options={AGE_OPTIONS} value={minAgeDays} onChange={setMinAgeDays} />
        </View>
        <Row
          label={hasCandidates ? candidateText : 'No recordings'}
          value={hasCandidates ? formatBytes(sumSizeBytes(candidates)) : undefined}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ ageChoice: { gap: SPACING.md, padding: SPACING.lg } });
