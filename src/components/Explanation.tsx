import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';
import { Text } from './Text';

interface ExplanationProps {
  icon: LucideIcon;
  title: string;
  children: string;
}

/** A titled paragraph, as a line of a `Section`. */
export function Explanation({ icon: Icon, title, children }: ExplanationProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.row}>
      <Icon size={22} color={colors.accentText} />
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        <Text variant="callout" color="textSecondary">
          {children}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
