import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatInteger } from '../../core/format/quantities';
import type { Tag } from '../../core/library/tag';
import type { Suggestions } from '../../core/similarity/suggestionStore';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

/** The members of `tags` that have suggestions, the most frequent first. */
function countSuggestions(suggestions: Suggestions, tags: readonly Tag[]): { tag: Tag; count: number }[] {
  const countsByTagId = new Map<string, number>();
  for (const tagId of suggestions.values()) countsByTagId.set(tagId, (countsByTagId.get(tagId) ?? 0) + 1);
  return tags
    .map((tag) => ({ tag, count: countsByTagId.get(tag.id) ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}

/** Leads to the review of the most suggested tags. Non-empty `filterTagIds` limit it to those tags. */
export function SuggestionBanner({ filterTagIds }: { filterTagIds: readonly string[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { library, similarity } = useServices();
  const maxRowCount = useIsLandscape() ? 1 : 2;
  const tags = useStore(library.store, (state) => state.tags);
  const suggestions = useStore(similarity.suggestions);
  const entries = useMemo(() => countSuggestions(suggestions, tags), [suggestions, tags])
    .filter(({ tag }) => filterTagIds.length === 0 || filterTagIds.includes(tag.id))
    .slice(0, maxRowCount);

  if (entries.length === 0) return null;
  return (
    <View style={styles.banner}>
      <Section>
        {entries.map(({ tag, count }) => {
          const title = `${formatInteger(count)} ${count === 1 ? 'sounds' : 'sound'} like ${tag.name}`;
          return (
            <Touchable
              key={tag.id}
              label={`${title}, review`}
              onPress={() => navigation.navigate('Suggestions', { tagId: tag.id })}
              style={styles.row}
            >
              <Sparkles size={20} color={colors.accentText} />
              <Text weight="semibold" style={styles.title}>
                {title}
              </Text>
              <Text variant="callout" weight="semibold" color="accentText" style={styles.action}>
                Review
              </Text>
            </Touchable>
          );
        })}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  action: { flexShrink: 0 },
});
