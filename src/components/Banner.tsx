import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface BannerProps {
  title: string;
  description: string;
  icon?: LucideIcon;
  actions?: readonly Action[];
  onDismiss?: () => void;
}

/** A notice that sits among a screen's content. */
export function Banner({
  title,
  description,
  icon: Icon = TriangleAlert,
  actions = [],
  onDismiss,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <Card role="alert" style={styles.banner}>
      <Icon size={20} color={colors.accentText} />
      <View style={styles.texts}>
        <Text variant="callout" weight="semibold" style={onDismiss && styles.titleBesideButton}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="plain" isCompact {...action} />
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton icon={X} label="Dismiss" color="textSecondary" onPress={onDismiss} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row' },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.md, marginBottom: -SPACING.md },
  titleBesideButton: { marginRight: SPACING.xl },
  dismissButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
