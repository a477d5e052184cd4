import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatInteger } from '../../core/format/quantities';
import { maxBy } from '../../core/maxBy';
import type { Suggestions } from '../../core/similarity/suggestionStore';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING, SPLIT_ROW } from '../../theme/tokens';

function countByTagId(suggestions: Suggestions): Map<string, number> {
  const counts = new Map<string, number>();
  for (const tagId of suggestions.values()) counts.set(tagId, (counts.get(tagId) ?? 0) + 1);
  return counts;
}

/** Navigates to the review of the most suggested tag. Non-empty `filterTagIds` limit the choice to those tags. */
export function SuggestionBanner({ filterTagIds }: { filterTagIds: readonly string[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { library, similarity } = useServices();
  const tags = useStore(library.store, (state) => state.tags);
  const suggestions = useStore(similarity.suggestions);
  const counts = useMemo(() => countByTagId(suggestions), [suggestions]);
  const suggestedTags = tags.filter(
    ({ id }) => counts.has(id) && (filterTagIds.length === 0 || filterTagIds.includes(id)),
  );
  const tag = maxBy(suggestedTags, ({ id }) => counts.get(id)!);
  if (!tag) return null;

  const count = counts.get(tag.id)!;
  const title = `${formatInteger(count)} ${count === 1 ? 'recording sounds' : 'sound'} like ${tag.name}`;
  return (
    <Touchable label={`${title}, review`} onPress={() => navigation.navigate('Suggestions', { tagId: tag.id })}>
      <Card style={styles.card}>
        <Sparkles size={20} color={colors.accentText} />
        <View style={styles.texts}>
          <Text weight="semibold">{title}</Text>
          <Text variant="callout" weight="semibold" color="accentText">
            Review
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    marginTop: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  texts: { ...SPLIT_ROW, flex: 1 },
});
