import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import type { RecordingFilter } from '../../core/library/filterRecordings';
import { SPACING } from '../../theme/tokens';

function getMessage({
  searchText,
  isUnwatchedOnly,
  tagIds,
  dayRange,
}: RecordingFilter): ComponentProps<typeof MessageView> {
  const query = searchText.trim();
  const activeFilterCount = [query !== '', isUnwatchedOnly, tagIds.length > 0, dayRange !== null].filter(
    Boolean,
  ).length;
  if (activeFilterCount > 1)
    return { icon: SearchX, title: 'Nothing matches', description: 'No recording fits all of these filters.' };
  if (isUnwatchedOnly)
    return { icon: CircleCheck, title: 'All caught up', description: 'You have watched every recording.' };
  if (dayRange) return { icon: Calendar, title: 'Nothing on these dates', description: 'Try a longer range.' };
  if (tagIds.length > 0)
    return {
      icon: TagIcon,
      title: 'Nothing has this tag yet',
      description: 'Open a recording, or select several, to tag them.',
    };
  return { icon: SearchX, title: `No results for “${query}”`, description: 'Search looks in notes and tag names.' };
}

export function NoResults({ filter, onClear }: { filter: RecordingFilter; onClear: () => void }): ReactElement {
  return (
    <View style={styles.container}>
      <MessageView {...getMessage(filter)}>
        <Button variant="secondary" label="Show all recordings" onPress={onClear} />
      </MessageView>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: SPACING.xxl } });
