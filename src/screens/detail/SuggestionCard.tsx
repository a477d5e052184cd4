import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { useSuggestedTag } from '../../hooks/useSuggestedTag';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { MAX_CONTROL_FONT_SCALE } from './controlFontScale';

const FAILURE_MESSAGE = 'That could not be saved. Try again.';

/** The recording's suggested tag, if it has one, for the user to refuse or confirm. */
export function SuggestionCard({ recordingId }: { recordingId: string }): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const { similarity } = useServices();
  const feedback = useFeedback();
  const tag = useSuggestedTag(recordingId);
  if (!tag) return null;

  return (
    <Card style={styles.card}>
      <View>
        <Sparkles size={22} color={colors.accentText} />
      </View>
      <Text weight="semibold" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.title}>
        Sounds like {tag.name}
      </Text>
      <Touchable
        label={`Not ${tag.name}`}
        onPress={() => feedback.reportFailure(similarity.refuseSuggestions([recordingId], tag.id), FAILURE_MESSAGE)}
        style={styles.button}
      >
        <X size={20} color={colors.text} />
      </Touchable>
      <Touchable
        label={`Tag as ${tag.name}`}
        onPress={() => feedback.reportFailure(similarity.confirmSuggestions([recordingId], tag.id), FAILURE_MESSAGE)}
        style={[styles.button, styles.confirmButton]}
      >
        <Check size={20} color={colors.onAccent} />
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  title: { flex: 1 },
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.fill,
  },
  confirmButton: { backgroundColor: colors.accent },
}));
