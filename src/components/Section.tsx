import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/ThemeProvider';
import { RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with separators between them. */
export function Section({ title, footnote, children }: SectionProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text variant="caption" weight="semibold" color="textSecondary" role="heading" style={styles.caption}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {rows.flatMap((row, index) => (index === 0 ? [row] : [<Separator key={index} />, row]))}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

export function Separator(): ReactElement {
  return <View style={useStyles().separator} />;
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.lg },
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface, overflow: 'hidden' },
  separator: { height: 1, marginLeft: SPACING.lg, backgroundColor: colors.separator },
}));
