import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListHeading, type HeadingAction } from '../../components/ListHeading';
import { TagDot } from '../../components/TagDot';
import { formatInteger } from '../../core/format/quantities';
import { getPeriodTitle, getSessionTitle } from '../../core/format/sessionText';
import type { RecordingGroup, SortOrder } from '../../core/library/groupRecordings';
import { getRecordedPeriod, type Recording } from '../../core/library/recording';
import { getAllSessions } from '../../core/sessions/sessionService';
import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { DIRECTION_OPTIONS } from './SortSheet';
import { createGroupSelectionAction, type Selection } from './useSelection';

/** Within this many days a weekday names one date. */
const MAX_DAYS_WITHOUT_DATE = 6;

interface NightHeadingProps {
  nightIndex: number;
  sessionId: string | null;
  recordings: readonly Recording[];
  action: HeadingAction;
}

function NightHeading({ nightIndex, sessionId, recordings, action }: NightHeadingProps): ReactElement {
  const formatter = useDateFormatter();
  const todayIndex = useTodayIndex();
  const session = useStore(useServices().sessions.store, (state) =>
    getAllSessions(state).find(({ id }) => id === sessionId),
  );
  const { start, end } = getRecordedPeriod(recordings);
  const isRecent = nightIndex <= todayIndex && todayIndex - nightIndex <= MAX_DAYS_WITHOUT_DATE;
  return (
    <ListHeading
      title={session ? getSessionTitle(session, formatter) : getPeriodTitle(start, end, formatter)}
      caption={
        isRecent
          ? undefined
          : formatter.formatDayRange({ firstDayIndex: nightIndex, lastDayIndex: nightIndex }, todayIndex)
      }
      action={action}
    />
  );
}

interface GroupHeadingRowProps {
  group: RecordingGroup;
  order: SortOrder;
  /** `null` outside selection mode. */
  selection: Selection | null;
}

export function GroupHeadingRow({
  group: { heading, recordings },
  order,
  selection,
}: GroupHeadingRowProps): ReactElement {
  const navigation = useAppNavigation();

  function playAll(): void {
    const orderedIds = recordings.map(({ id }) => id);
    navigation.navigate('Detail', { recordingId: orderedIds[0]!, orderedIds, autoPlay: 'all' });
  }

  const playLabel = recordings.length === 1 ? 'Play' : `Play all ${formatInteger(recordings.length)}`;
  const action = selection
    ? createGroupSelectionAction(selection, recordings)
    : { icon: Play, label: playLabel, onPress: playAll };

  switch (heading.type) {
    case 'night':
      return <NightHeading {...heading} recordings={recordings} action={action} />;
    case 'tag':
      return <ListHeading title={heading.tag.name} leading={<TagDot tag={heading.tag} size={12} />} action={action} />;
    case 'untagged':
      return <ListHeading title="No tag" action={action} />;
    case 'levelOnly':
      return <ListHeading title="Not measured in dB" action={action} />;
    case 'all': {
      const { label } = DIRECTION_OPTIONS[order.sortBy].find(({ value }) => value === order.sortDir)!;
      return <ListHeading title={label} action={action} />;
    }
  }
}
