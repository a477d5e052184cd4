import { Linking } from 'react-native';
import type { MailComposer } from '../ports/contact';

/** A `mailto:` URL opens the user's default mail app, whereas the iOS composer sheet needs an Apple Mail account. */
export const mailComposer: MailComposer = {
  async openDraft({ recipient, subject, body }) {
    // RFC 6068 requires CRLF line breaks.
    const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
    const url = `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
    return Linking.openURL(url).then(
      () => true,
      () => false,
    );
  },
};
