import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { createThemedStyles, useTheme } from '../theme/ThemeProvider';
import { RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';

interface MessageViewProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  /** Drawn instead of an icon. */
  illustration?: ReactNode;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** An empty or error state, centred in place of the content. */
export function MessageView({
  title,
  description,
  icon: Icon,
  illustration,
  children,
}: MessageViewProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // In landscape `illustration` or `icon` would push `children` out of view.
  const showsIllustration = !useIsLandscape();
  return (
    <View style={styles.container}>
      {showsIllustration && illustration}
      {showsIllustration && Icon && (
        <View style={styles.iconTile}>
          <Icon size={32} strokeWidth={1.75} color={colors.accentText} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="callout" color="textSecondary" isCentered>
            {description}
          </Text>
        )}
      </View>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingView({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={useStyles().container}>
      <ActivityIndicator color={colors.accentText} />
      <Text variant="callout" color="textSecondary" isCentered>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.sm,
  },
  iconTile: { padding: 20, borderRadius: RADIUS.sheet, backgroundColor: colors.fill },
  texts: { gap: SPACING.sm, maxWidth: 300 },
  actions: { gap: SPACING.xs },
}));
