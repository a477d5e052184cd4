import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { getListenedMs, type Session } from '../../core/sessions/session';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useSettings } from '../../hooks/useSettings';
import { describeNoIncidentsCause } from './reportTexts';

/** Explains why `session` has no measured incident, and offers Automatic if a fixed level may be the cause. */
export function NoIncidentsBanner({ session }: { session: Session }): ReactElement {
  const [{ triggerMode }, updateSettings] = useSettings();
  const listenedMs = getListenedMs(session);
  const sentences = [describeNoIncidentsCause(session, listenedMs, useDateFormatter())];
  const isFixedLevelCause = session.trigger.mode === 'level' && listenedMs > 0;
  const showsAutomaticAction = isFixedLevelCause && triggerMode === 'level';
  if (isFixedLevelCause) {
    sentences.push(
      showsAutomaticAction
        ? 'Automatic records whatever stands out from the background, also soft and brief sounds.'
        : 'Your next session uses Automatic.',
    );
  }
  const automaticAction = { label: 'Use Automatic', onPress: () => updateSettings({ triggerMode: 'adaptive' }) };
  return (
    <Banner
      icon={MoonStar}
      title="Nothing set off the trigger"
      description={sentences.join(' ')}
      actions={showsAutomaticAction ? [automaticAction] : []}
    />
  );
}
