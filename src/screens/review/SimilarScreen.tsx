import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { LoadingView, MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { formatInteger } from '../../core/format/quantities';
import { describeLength } from '../../core/format/recordingText';
import { hasFingerprint } from '../../core/similarity/fingerprint';
import type { SimilarRecording } from '../../core/similarity/rankBySimilarity';
import { useFeedback } from '../../hooks/useFeedback';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useRecordings } from '../../hooks/useRecordings';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { SelectionBar } from '../library/SelectionBar';
import { useSelection } from '../library/useSelection';
import { OpenButton } from './OpenButton';
import { ReviewList, type ReviewSection } from './ReviewList';

const SECTION_TITLES: Record<SimilarRecording['similarity'], string> = {
  high: 'Very alike',
  medium: 'A little alike',
  low: 'Different',
};

const NO_FINGERPRINT_MESSAGE = {
  title: 'This one can’t be compared',
  description:
    'It has no distinct sound, or was recorded before Sound Trigger could compare sounds. Try a newer recording.',
};
const NO_MATCHES_MESSAGE = {
  title: 'Nothing to compare it with yet',
  description: 'Record more sounds, and those most like this one appear here.',
};

function MatchList({
  referenceId,
  matches,
}: {
  referenceId: string;
  matches: readonly SimilarRecording[];
}): ReactElement {
  const listedIds = useMemo(
    () => [referenceId, ...matches.map(({ recordingId }) => recordingId)],
    [referenceId, matches],
  );
  const recordings = useRecordings(listedIds);
  const sections = useMemo((): ReviewSection[] => {
    const similarityById = new Map(matches.map(({ recordingId, similarity }) => [recordingId, similarity]));
    return [
      { recordings: recordings.filter(({ id }) => id === referenceId) },
      ...Object.entries(SECTION_TITLES).map(([similarity, title]) => ({
        title,
        recordings: recordings.filter(({ id }) => similarityById.get(id) === similarity),
      })),
    ];
  }, [referenceId, matches, recordings]);
  const selection = useSelection(recordings, 'none');
  const selectedCount = selection.selectedRecordings.length;

  useGoBackWhen(recordings.length === 0);

  return (
    <View style={styles.screen}>
      <ReviewList
        title="Similar sounds"
        subtitle="The most alike come first"
        sections={sections}
        selection={selection}
        headerTitle={selectedCount > 0 ? `${formatInteger(selectedCount)} selected` : undefined}
        headerAction={selectedCount > 0 ? { label: 'Clear', onPress: selection.clearSelection } : undefined}
        renderLeading={(recording) => <OpenButton recording={recording} listedRecordings={recordings} />}
        describeRecording={(recording) => (recording.id === referenceId ? 'This recording' : describeLength(recording))}
      />
      <SelectionBar selection={selection.selectedRecordings} />
    </View>
  );
}

export function SimilarScreen({ navigation, route }: ScreenProps<'Similar'>): ReactElement {
  const { recordingId } = route.params;
  const { library, similarity } = useServices();
  const feedback = useFeedback();
  // `null` until the comparison has finished.
  const [matches, setMatches] = useState<readonly SimilarRecording[] | null>(null);

  useEffect(() => {
    const comparison = similarity.listSimilarRecordings(recordingId).then(setMatches);
    feedback.reportFailure(comparison, 'The sounds could not be compared. Go back and try again.');
  }, [similarity, feedback, recordingId]);

  if (matches === null) return <LoadingView label="Comparing sounds" />;
  if (matches.length > 0) return <MatchList referenceId={recordingId} matches={matches} />;
  const isComparable = library.getRecordings([recordingId]).some(hasFingerprint);
  return (
    <Screen>
      <MessageView icon={Sparkles} {...(isComparable ? NO_MATCHES_MESSAGE : NO_FINGERPRINT_MESSAGE)}>
        <Button variant="secondary" label="Back to the recording" onPress={() => navigation.goBack()} />
      </MessageView>
    </Screen>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
