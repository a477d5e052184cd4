import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { useSuggestedTag } from '../../hooks/useSuggestedTag';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_CONTROL_FONT_SCALE } from './controlFontScale';

const FAILURE_MESSAGE = 'That could not be saved. Try again.';

/** The recording's suggested tag, if it has one, for the user to refuse or confirm. */
export function SuggestionCard({ recordingId }: { recordingId: string }): ReactElement | null {
  const { colors } = useTheme();
  const { similarity } = useServices();
  const feedback = useFeedback();
  const tag = useSuggestedTag(recordingId);
  if (!tag) return null;

  return (
    <Card style={styles.card}>
      <Sparkles size={22} color={colors.accentText} />
      <Text weight="semibold" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.title}>
        Sounds like {tag.name}
      </Text>
      <RoundButton
        icon={X}
        label={`Not ${tag.name}`}
        onPress={() => feedback.reportFailure(similarity.refuseSuggestions([recordingId], tag.id), FAILURE_MESSAGE)}
      />
      <RoundButton
        variant="primary"
        icon={Check}
        label={`Tag as ${tag.name}`}
        onPress={() => feedback.reportFailure(similarity.confirmSuggestions([recordingId], tag.id), FAILURE_MESSAGE)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  title: { flex: 1 },
});
