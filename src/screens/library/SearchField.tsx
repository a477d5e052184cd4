import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextField } from '../../components/TextField';
import { useContentInsets } from '../../hooks/useContentInsets';
import { SPACING } from '../../theme/tokens';

const LABEL = 'Search notes and tags';
const MAX_SEARCH_LENGTH = 100;

export function SearchField({ value, onChange }: { value: string; onChange: (value: string) => void }): ReactElement {
  const { paddingHorizontal } = useContentInsets();
  return (
    <View style={{ paddingHorizontal, paddingVertical: SPACING.xs }}>
      <TextField
        label={LABEL}
        placeholder={LABEL}
        isLabelHidden
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
      />
    </View>
  );
}
