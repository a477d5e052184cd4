import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/ThemeProvider';
import { RADIUS, SPACING } from '../theme/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.surface },
}));
