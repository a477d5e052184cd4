import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useFeedback } from '../../hooks/useFeedback';
import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { MAX_MESSAGE_LENGTH } from '../../core/contact/contactRequest';
import type { ContactDraft, ContactState } from '../../core/contact/contactService';
import { formatInteger } from '../../core/format/quantities';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';

const NOT_SENT_TITLE = 'Not sent, but your message is kept';

const FAILURE_TEXTS: Partial<Record<ContactState['status'], { title: string; description: string }>> = {
  unreachable: {
    title: NOT_SENT_TITLE,
    description:
      'Check your connection, and sign in to the Wi-Fi if it asks you to. Then try again, or use your mail app.',
  },
  unconfirmed: {
    title: 'We can’t tell if it was sent',
    description: 'Your message is kept. Check your connection and send it again: it won’t arrive twice.',
  },
  rateLimited: {
    title: NOT_SENT_TITLE,
    description: 'That was a lot of messages in one minute. Wait a little, or use your mail app.',
  },
  rejected: {
    title: NOT_SENT_TITLE,
    description: 'Our server could not pass it on. Try again later, or use your mail app.',
  },
};

function describeMessageProblem(message: string): string {
  return message.trim() === ''
    ? 'Write a message first.'
    : `Use at most ${formatInteger(MAX_MESSAGE_LENGTH)} characters. This has ${formatInteger(Array.from(message.trim()).length)}.`;
}

export function ContactScreen({ navigation }: ScreenProps<'Contact'>): ReactElement {
  const { adapters, contact } = useServices();
  const feedback = useFeedback();
  const { message, replyTo, status, invalidFields } = useStore(contact.store);
  const hasServer = adapters.contactClient !== null;
  const isSending = status === 'sending';
  const failureText = FAILURE_TEXTS[status];

  useEffect(() => void contact.loadDraft(), [contact]);
  // The confirmation shows once. The next visit starts with an empty form.
  useEffect(() => (status === 'sent' ? contact.dismissConfirmation : undefined), [contact, status]);

  function editDraft(changes: Partial<ContactDraft>): void {
    feedback.reportFailure(
      contact.editDraft(changes),
      'Your message could not be saved. It lasts until you close the app.',
    );
  }

  async function openMailApp(): Promise<void> {
    if (await contact.openDraftInMailApp()) return;
    const { contactAddress } = adapters.buildConfig;
    const hint =
      contactAddress === null ? 'Set one up, then try again.' : `You can write to ${contactAddress} from anywhere.`;
    await feedback.showDialog({ icon: Mail, title: 'No mail app found', message: hint });
  }

  if (status === 'sent') {
    return (
      <Screen>
        <MessageView icon={MailCheck} title="Message sent" description="Thank you for writing.">
          <Button variant="secondary" label="Back to Settings" onPress={() => navigation.goBack()} />
        </MessageView>
      </Screen>
    );
  }
  return (
    <Screen>
      <TextField
        label="Message"
        placeholder="A question, a problem or an idea"
        multiline
        readOnly={isSending}
        value={message}
        onChangeText={(text) => editDraft({ message: text })}
        hint={`Only the app’s version (${adapters.buildConfig.appVersion}) is sent with it.`}
        error={invalidFields.includes('message') ? describeMessageProblem(message) : undefined}
        style={styles.message}
      />
      {hasServer && (
        <TextField
          label="Your email (optional)"
          placeholder="So that we can reply"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          readOnly={isSending}
          value={replyTo}
          onChangeText={(text) => editDraft({ replyTo: text })}
          error={invalidFields.includes('replyTo') ? 'Check this address, or leave it empty.' : undefined}
        />
      )}
      {failureText !== undefined && <Banner {...failureText} />}
      {hasServer && (
        <Button label={isSending ? 'Sending' : 'Send'} isBusy={isSending} onPress={() => void contact.sendDraft()} />
      )}
      {(!hasServer || failureText !== undefined) && (
        <Button
          variant={hasServer ? 'secondary' : 'primary'}
          icon={Mail}
          label="Use my mail app"
          onPress={() => feedback.reportFailure(openMailApp(), 'Your mail app could not be opened.')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 160, maxHeight: 260 } });
