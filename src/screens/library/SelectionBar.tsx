import FileText from 'lucide-react-native/icons/file-text';
import TagIcon from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { canShareRecordings } from '../../core/edition';
import type { Recording } from '../../core/library/recording';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useRecordingActions } from '../../components/useRecordingActions';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { useAppNavigation } from '../../navigation/routes';
import { TagPickerSheet } from './TagPickerSheet';

interface SelectionBarProps {
  selection: readonly Recording[];
  onDelete?: () => void;
}

export function SelectionBar({ selection, onDelete }: SelectionBarProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { editionLimits } = useServices();
  const { paddingHorizontal } = useContentInsets();
  const actions = useRecordingActions(selection, { onDelete });
  // The selection when Tag was pressed. `null` while the sheet is closed.
  const [taggingIds, setTaggingIds] = useState<readonly string[] | null>(null);
  const isDisabled = selection.length === 0;

  return (
    <View>
      {!canShareRecordings(editionLimits, selection.length) && (
        <View style={[styles.limitNotice, { paddingHorizontal }]}>
          <Text variant="caption">Lite shares one at a time.</Text>
          <Button
            variant="plain"
            isCompact
            label="Upgrade"
            onPress={() => navigation.navigate('Upgrade')}
            style={styles.upgradeButton}
          />
        </View>
      )}
      <ActionBar
        actions={[
          { icon: TagIcon, label: 'Tag', isDisabled, onPress: () => setTaggingIds(selection.map(({ id }) => id)) },
          actions.share,
          actions.saveToPhotos,
          actions.showOnMap,
          {
            icon: FileText,
            label: 'Noise diary',
            shortLabel: 'Diary',
            isDisabled,
            onPress: () => navigation.navigate('Diary', { recordingIds: selection.map(({ id }) => id) }),
          },
          actions.delete,
        ]}
      />
      {taggingIds && <TagPickerSheet recordingIds={taggingIds} onClose={() => setTaggingIds(null)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  limitNotice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: colors.fill,
  },
  upgradeButton: { marginRight: -SPACING.md },
}));
