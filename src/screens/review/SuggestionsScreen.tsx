import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { PlayerSurface } from '../../components/PlayerSurface';
import { ScreenFooter } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatInteger } from '../../core/format/quantities';
import type { Tag } from '../../core/library/tag';
import { hasFingerprint } from '../../core/similarity/fingerprint';
import { useFeedback } from '../../hooks/useFeedback';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { usePlayer } from '../../hooks/usePlayer';
import { useRecordings } from '../../hooks/useRecordings';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { createListSelectionAction, useSelection } from '../library/useSelection';
import { PlayButton } from './PlayButton';
import { ReviewList } from './ReviewList';

function SuggestionReview({ tag }: { tag: Tag }): ReactElement {
  const { library, similarity } = useServices();
  const feedback = useFeedback();
  const player = usePlayer();
  const exampleCount = useStore(
    library.store,
    (state) =>
      state.recordings.filter((recording) => recording.tagIds.includes(tag.id) && hasFingerprint(recording)).length,
  );
  // Fixed on mount, so that a suggestion that arrives during the review is neither confirmed nor refused unseen.
  const [suggestedIds] = useState(() =>
    [...similarity.suggestions.getState()].filter(([, tagId]) => tagId === tag.id).map(([id]) => id),
  );
  const [isSaved, setIsSaved] = useState(false);
  const recordings = useRecordings(suggestedIds);
  const sections = useMemo(() => [{ recordings }], [recordings]);
  const selection = useSelection(recordings, 'all');
  const confirmedIds = selection.selectedRecordings.map(({ id }) => id);
  const refusedIds = suggestedIds.filter((id) => !selection.selectedIds.has(id));

  useGoBackWhen(isSaved || recordings.length === 0);

  async function saveReview(): Promise<void> {
    await similarity.confirmSuggestions(confirmedIds, tag.id);
    await similarity.refuseSuggestions(refusedIds, tag.id);
    if (confirmedIds.length > 0) feedback.showSuccess(`${formatInteger(confirmedIds.length)} tagged as ${tag.name}`);
    setIsSaved(true);
  }

  return (
    <View style={styles.screen}>
      <PlayerSurface player={player} isHidden />
      <ReviewList
        title={`Sounds like ${tag.name}`}
        subtitle={`Compared with the ${formatInteger(exampleCount)} that you tagged`}
        sections={sections}
        selection={selection}
        headerAction={createListSelectionAction(selection, recordings)}
        renderLeading={(recording) => <PlayButton player={player} recording={recording} />}
      />
      <ScreenFooter>
        {refusedIds.length > 0 && (
          <Text variant="caption" color="textSecondary" isCentered>
            {`${formatInteger(refusedIds.length)} unticked won’t be suggested as ${tag.name} again.`}
          </Text>
        )}
        <Button
          variant={confirmedIds.length > 0 ? 'primary' : 'secondary'}
          label={
            confirmedIds.length > 0 ? `Tag ${formatInteger(confirmedIds.length)} as ${tag.name}` : `Not ${tag.name}`
          }
          onPress={() => feedback.reportFailure(saveReview(), 'That could not be saved. Try again.')}
        />
      </ScreenFooter>
    </View>
  );
}

export function SuggestionsScreen({ route }: ScreenProps<'Suggestions'>): ReactElement | null {
  const tag = useStore(useServices().library.store, ({ tags }) => tags.find(({ id }) => id === route.params.tagId));
  useGoBackWhen(tag === undefined);
  return tag ? <SuggestionReview tag={tag} /> : null;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
