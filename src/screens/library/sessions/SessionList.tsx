import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { isSessionStarting } from '../../../components/incidents/isSessionStarting';
import { PagedSection } from '../../../components/PagedSection';
import { Row } from '../../../components/Row';
import { describeNoise } from '../../../core/format/noiseText';
import { formatSessionPeriod, getSessionTitle, isNightSession } from '../../../core/format/sessionText';
import { getNoiseTotals } from '../../../core/sessions/noiseTotals';
import { isUnplannedStop, type Session } from '../../../core/sessions/session';
import type { SessionReport } from '../../../core/sessions/sessionReport';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useTheme } from '../../../theme/ThemeProvider';

const INITIAL_ROW_COUNT = 20;
const MAX_NOTE_EXCERPT_LENGTH = 40;

function getIcon(session: Session): LucideIcon {
  if (session.isManual) return PenLine;
  return isNightSession(session) ? Moon : Sun;
}

function findStatusText({ stopReason, isManual }: Session): string | null {
  if (isManual) return 'Added by you';
  if (stopReason === null) return 'Listening now';
  return isUnplannedStop(stopReason) ? 'Stopped early' : null;
}

function getNoteExcerpt(note: string): string {
  const characters = Array.from(note.replace(/\s+/g, ' '));
  const excerpt = characters.slice(0, MAX_NOTE_EXCERPT_LENGTH).join('');
  return characters.length > MAX_NOTE_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
}

interface SessionListProps {
  /** Oldest first. They are shown newest first. */
  reports: readonly SessionReport[];
  onPress: (session: Session) => void;
}

export function SessionList({ reports, onPress }: SessionListProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useDateFormatter();

  function renderRow(report: SessionReport): ReactElement {
    const { session } = report;
    const Icon = getIcon(session);
    const noiseText = isSessionStarting(session) ? 'Starting' : describeNoise(getNoiseTotals([report]));
    const lines = [
      `${formatSessionPeriod(session, session, formatter)} · ${noiseText}`,
      [findStatusText(session), getNoteExcerpt(session.note)].filter(Boolean).join(' · '),
    ];
    return (
      <Row
        key={session.id}
        leading={<Icon size={20} color={colors.textSecondary} />}
        label={getSessionTitle(session, formatter)}
        description={lines.filter(Boolean).join('\n')}
        onPress={() => onPress(session)}
      />
    );
  }

  return <PagedSection items={[...reports].reverse()} initialRowCount={INITIAL_ROW_COUNT} renderRow={renderRow} />;
}
