import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import { findBackgroundProblem, type BackgroundProblem, type Calibration } from '../../core/audio/calibration';
import type { Settings } from '../../core/settings/settings';
import type { Observable } from '../../ports/observable';

const HINTS: Record<Settings['triggerMode'], string> = {
  level: 'Stay quiet for a moment, then tap Suggest',
  adaptive: 'Records whatever stands out. Try a knock.',
};

const RECOMMENDATIONS: Record<BackgroundProblem, string> = {
  belowScale: 'Very quiet here. Automatic works better.',
  unsteady: 'Uneven noise. Automatic works better.',
};

interface LiveLevelProps {
  store: Observable<Calibration>;
  triggerMode: Settings['triggerMode'];
  isCompact: boolean;
}

/** The current level above a hint, which a recommendation replaces so that the layout never moves. */
export function LiveLevel({ store, triggerMode, isCompact }: LiveLevelProps): ReactElement {
  const level = useStore(store, ({ readings }) => Math.round(readings.at(-1)?.level ?? 0));
  const problem = useStore(store, (calibration) =>
    triggerMode === 'level' ? findBackgroundProblem(calibration) : null,
  );
  return (
    <View>
      <Text variant={isCompact ? 'title' : 'display'} aria-label={`Level ${level}`} isCentered isTabular>
        {level}
      </Text>
      <Text
        variant={isCompact ? 'caption' : 'callout'}
        color={problem ? 'accentText' : 'textSecondary'}
        weight={problem ? 'semibold' : undefined}
        isCentered
      >
        {problem ? RECOMMENDATIONS[problem] : HINTS[triggerMode]}
      </Text>
    </View>
  );
}
