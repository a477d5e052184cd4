import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { MAX_PERSONAL_DETAIL_LENGTH, type PersonalDetails } from '../../core/export/diary/personalDetails';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';

const FIELDS: ({ name: keyof PersonalDetails; label: string } & Pick<
  TextInputProps,
  'autoComplete' | 'multiline' | 'placeholder'
>)[] = [
  { name: 'authorName', label: 'Your name', autoComplete: 'name' },
  { name: 'authorAddress', label: 'Your address', autoComplete: 'street-address', multiline: true },
  { name: 'sourceName', label: 'Who makes the noise', placeholder: 'Name or business' },
  { name: 'sourceAddress', label: 'Their address', multiline: true },
  { name: 'reference', label: 'Reference', placeholder: 'Case number' },
];

export function DiaryDetailsScreen({ navigation }: ScreenProps<'DiaryDetails'>): ReactElement {
  const { personalDetails } = useServices();
  const feedback = useFeedback();
  const details = useStore(personalDetails.store);

  function updateDetails(changes: Partial<PersonalDetails>): void {
    feedback.reportFailure(
      personalDetails.updateDetails(changes),
      'That could not be saved. It lasts until you close the app.',
    );
  }

  return (
    <Screen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <Text variant="callout" color="textSecondary">
        Councils usually ask for these. Each is optional. They stay on this phone, and appear only in the PDFs you
        share.
      </Text>
      {FIELDS.map(({ name, ...fieldProps }) => (
        <TextField
          key={name}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_PERSONAL_DETAIL_LENGTH}
          hint={
            details[name].length === MAX_PERSONAL_DETAIL_LENGTH
              ? `Up to ${MAX_PERSONAL_DETAIL_LENGTH} characters`
              : undefined
          }
          value={details[name]}
          onChangeText={(text) => updateDetails({ [name]: text })}
          {...fieldProps}
        />
      ))}
    </Screen>
  );
}
