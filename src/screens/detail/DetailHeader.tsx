import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListVideo from 'lucide-react-native/icons/list-video';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BarAction } from '../../components/ActionBar';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatInteger } from '../../core/format/quantities';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useRecordingTitle } from '../../hooks/useDateFormatter';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { MAX_CONTROL_FONT_SCALE } from './controlFontScale';
import type { LayoutProps } from './layoutProps';

const AUTO_PLAY_LABELS = { all: 'Playing all', highlights: 'Loudest moments' };

interface DetailHeaderProps extends Pick<LayoutProps, 'playlist' | 'playback'> {
  isOverMedia?: boolean;
  /** Buttons before "More". With any, the title is at the left. */
  actions: readonly BarAction[];
  /** Rows of the "More" sheet, after "Play all". */
  menuActions?: readonly BarAction[];
}

/** The screen's own header, because the native one cannot change between opaque and transparent without a jump. */
export function DetailHeader({
  playlist,
  playback,
  isOverMedia,
  actions,
  menuActions = [],
}: DetailHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const { paddingHorizontal } = useContentInsets(Infinity);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { recordings, index, recording } = playlist;
  const { autoPlay } = playback;
  const title = useRecordingTitle(recording);
  const positionText = recordings.length > 1 && `${formatInteger(index + 1)} of ${formatInteger(recordings.length)}`;
  const subtitle = [autoPlay && AUTO_PLAY_LABELS[autoPlay], positionText].filter(Boolean).join(' · ');
  const textProps = {
    isCentered: actions.length === 0,
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
  };
  const autoPlayAction = autoPlay
    ? { icon: CircleStop, label: 'Stay on this recording' }
    : { icon: ListVideo, label: 'Play all from here', description: 'Skips the quiet parts' };
  useAnnouncement(autoPlay ? null : title);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <View style={{ paddingTop: Math.max(top, SPACING.sm), paddingHorizontal }}>
      <View style={[styles.row, !isOverMedia && styles.plainRow]}>
        <IconButton isOverMedia={isOverMedia} icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
        <View style={styles.titles}>
          <Text role="heading" weight="semibold" {...textProps}>
            {title}
          </Text>
          {subtitle !== '' && (
            <Text variant="caption" color={isOverMedia ? 'text' : 'textSecondary'} isTabular {...textProps}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions.map((action) => (
          <IconButton
            key={action.label}
            isOverMedia={isOverMedia}
            color={action.isDestructive ? 'danger' : undefined}
            {...action}
          />
        ))}
        <IconButton isOverMedia={isOverMedia} icon={Ellipsis} label="More" onPress={() => setIsMenuOpen(true)} />
      </View>
      {isMenuOpen && (
        <Sheet title={title} onClose={() => setIsMenuOpen(false)}>
          <Section>
            {[{ ...autoPlayAction, onPress: playback.toggleAutoPlay }, ...menuActions].map((action) => (
              <Row
                key={action.label}
                {...action}
                onPress={() => {
                  setIsMenuOpen(false);
                  action.onPress();
                }}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  plainRow: { marginHorizontal: -SPACING.md },
  titles: { flex: 1, paddingHorizontal: SPACING.xs },
});
