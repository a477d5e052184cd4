import { useState, type ReactElement } from 'react';
import { formatDurationMs } from '../../core/format/noiseText';
import { findAddedPeriodProblem, type AddedPeriodProblem } from '../../core/sessions/addedIncident';
import { getDurationMs } from '../../core/sessions/period';
import { createPeriodInput, resolvePeriodInput } from '../../core/sessions/periodInput';
import { getSessionTime, type Session } from '../../core/sessions/session';
import { DAY_MS, MINUTE_MS } from '../../core/time/units';
import { getDeviceTime, getMinuteOfDay, type ZonedTime } from '../../core/time/zonedTime';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useOpenAddedIncident } from '../../hooks/useOpenAddedIncident';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../Banner';
import { DateTimeRow } from '../DateTimeRow';
import { Row } from '../Row';
import { Section } from '../Section';
import { Sheet } from '../Sheet';

const INITIAL_DURATION_MS = 10 * MINUTE_MS;

const PROBLEM_TEXTS: Record<AddedPeriodProblem, string> = {
  empty: 'It has to end after it starts.',
  tooLong: 'An incident can last up to 24 hours.',
  future: 'It ends in the future. Choose an earlier date or time.',
  beforeEpoch: 'Choose a later date.',
};

const TIME_FIELDS = [
  { field: 'startMinuteOfDay', label: 'From' },
  { field: 'endMinuteOfDay', label: 'Until' },
] as const;

interface AddIncidentSheetProps {
  /** With it the times are in or near this session. Without it the user also picks the date. */
  session?: Session;
  onClose: () => void;
}

/** Adds an incident by hand, and opens it. */
export function AddIncidentSheet({ session, onClose }: AddIncidentSheetProps): ReactElement {
  const { adapters, incidents } = useServices();
  const formatter = useDateFormatter();
  const openAddedIncident = useOpenAddedIncident();
  const getTime = (epochMs: number): ZonedTime => (session ? getSessionTime(session, epochMs) : getDeviceTime(epochMs));
  const [initialInput] = useState(() => {
    const startMs = Math.min(session?.startMs ?? Infinity, adapters.clock.getEpochMs() - INITIAL_DURATION_MS);
    return createPeriodInput(getTime(startMs), getTime(startMs + INITIAL_DURATION_MS));
  });
  const [input, setInput] = useState(initialInput);
  const period = resolvePeriodInput(input, session);
  const problem = findAddedPeriodProblem(period, adapters.clock.getEpochMs());

  function addIncident(): void {
    if (problem) return;
    openAddedIncident(
      incidents.addManualIncident(period).then((key) => {
        onClose();
        return key;
      }),
    );
  }

  return (
    <Sheet
      title="New incident"
      confirmAction={{ label: 'Add', onPress: addIncident }}
      hasUnsavedInput={input !== initialInput}
      onClose={onClose}
    >
      <Section footnote="For noise that the phone did not count. Reports and the diary mark it as added by hand.">
        {!session && (
          <DateTimeRow
            label="Date"
            mode="date"
            wallClockMs={input.dayIndex * DAY_MS}
            valueLabel={formatter.formatFullDate(input.dayIndex)}
            onChange={(wallClockMs) => setInput({ ...input, dayIndex: Math.floor(wallClockMs / DAY_MS) })}
          />
        )}
        {TIME_FIELDS.map(({ field, label }) => (
          <DateTimeRow
            key={field}
            label={label}
            mode="time"
            wallClockMs={input.dayIndex * DAY_MS + input[field] * MINUTE_MS}
            valueLabel={formatter.formatMinuteOfDay(input[field])}
            onChange={(wallClockMs) => setInput({ ...input, [field]: getMinuteOfDay(wallClockMs) })}
          />
        ))}
        <Row label="Length" value={formatDurationMs(getDurationMs(period))} />
      </Section>
      {problem && <Banner title="Check the times" description={PROBLEM_TEXTS[problem]} />}
    </Sheet>
  );
}
