import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { formatCount, formatDuration } from '../../core/format/quantities';
import { describeTrigger, formatSessionPeriod, STOP_REASON_TEXTS } from '../../core/format/sessionText';
import { getDurationMs } from '../../core/sessions/period';
import { getGapDurationMs, getSessionTime, type Session } from '../../core/sessions/session';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { describeLoudestMoment } from './reportTexts';

const MAX_LISTED_GAP_COUNT = 10;

export function SessionFacts({ session }: { session: Session }): ReactElement {
  const formatter = useDateFormatter();
  const { gaps, stopReason, trigger } = session;
  const loudestText = describeLoudestMoment(session, formatter);
  const gapTotalText = `${formatCount(gaps.length, 'gap')}, ${formatDuration(getGapDurationMs(session) / 1000)} in all`;
  const chartText = trigger.mode === 'adaptive' ? 'The chart shows how far sounds stood out from the background. ' : '';

  return (
    <>
      {gaps.length > 0 && (
        <Section
          title="Gaps in listening"
          footnote={`${gapTotalText}, shaded on the chart. The microphone gave no sound then.`}
        >
          {gaps.slice(0, MAX_LISTED_GAP_COUNT).map((gap) => (
            <Row
              key={gap.startMs}
              label={formatSessionPeriod(session, gap, formatter)}
              value={formatDuration(getDurationMs(gap) / 1000)}
            />
          ))}
        </Section>
      )}
      <Section title="Details" footnote={`${chartText}Levels are relative to this phone, not decibels.`}>
        <Row label="Trigger" value={describeTrigger(trigger)} />
        {loudestText !== null && <Row label="Loudest moment" value={loudestText} />}
        {session.failedCaptureCount > 0 && <Row label="Failed recordings" value={String(session.failedCaptureCount)} />}
        {stopReason !== null && (
          <Row
            label="Ended"
            value={formatter.formatTime(getSessionTime(session, session.endMs))}
            description={STOP_REASON_TEXTS[stopReason]}
          />
        )}
      </Section>
    </>
  );
}
