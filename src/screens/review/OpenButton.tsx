import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import type { Recording } from '../../core/library/recording';
import { useRecordingTitle } from '../../hooks/useDateFormatter';
import { useAppNavigation } from '../../navigation/routes';

interface OpenButtonProps {
  recording: Recording;
  /** The list for Detail's `orderedIds`. */
  listedRecordings: readonly Recording[];
}

/** A thumbnail that opens Detail. */
export function OpenButton({ recording, listedRecordings }: OpenButtonProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable
      label={`Open ${useRecordingTitle(recording)}`}
      ignoresSecondTap
      onPress={() =>
        navigation.push('Detail', { recordingId: recording.id, orderedIds: listedRecordings.map(({ id }) => id) })
      }
    >
      <Thumbnail recording={recording} size={48} badgeIcon={recording.kind === 'photo' ? undefined : Play} />
    </Touchable>
  );
}
