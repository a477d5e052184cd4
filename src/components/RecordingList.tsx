import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { describeLength, describeOrigin } from '../core/format/recordingText';
import type { Recording } from '../core/library/recording';
import { useRecordingTitle } from '../hooks/useDateFormatter';
import { useAppNavigation } from '../navigation/routes';
import { useTheme } from '../theme/ThemeProvider';
import { RADIUS } from '../theme/tokens';
import { Row } from './Row';
import { Separator } from './Section';
import { Thumbnail } from './Thumbnail';

export function CompactRecordingRow({
  recording,
  onPress,
}: {
  recording: Recording;
  onPress: () => void;
}): ReactElement {
  return (
    <Row
      leading={<Thumbnail recording={recording} />}
      label={useRecordingTitle(recording)}
      description={`${describeLength(recording)} · ${describeOrigin(recording)}`}
      onPress={onPress}
    />
  );
}

/** A compact list for a card or a sheet, whose rows open Detail. It is as tall as its rows, up to the space it has. */
export function RecordingList({ recordings }: { recordings: readonly Recording[] }): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();

  function openRecording(recordingId: string): void {
    navigation.push('Detail', { recordingId, orderedIds: recordings.map(({ id }) => id) });
  }

  return (
    <FlatList
      data={recordings}
      windowSize={5}
      renderItem={({ item }) => <CompactRecordingRow recording={item} onPress={() => openRecording(item.id)} />}
      ItemSeparatorComponent={Separator}
      style={[styles.list, { backgroundColor: colors.surface }]}
    />
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0, borderRadius: RADIUS.card } });
