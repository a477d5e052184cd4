import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../ports/adapters';
import type { ContactResult } from '../../ports/contact';
import type { Observable } from '../../ports/observable';
import { contactRequestSchema, getContactSubject } from './contactRequest';

export interface ContactDraft {
  message: string;
  replyTo: string;
}

export interface ContactState extends ContactDraft {
  status: 'editing' | 'sending' | ContactResult;
  invalidFields: readonly PropertyKey[];
}

/** The contact form. Its draft stays until the server has accepted it, also while other screens are open. */
export interface ContactService {
  store: Observable<ContactState>;
  editDraft(changes: Partial<ContactDraft>): void;
  /** Does nothing in a build without a server URL. */
  sendDraft(): Promise<void>;
  /** Resolves with `false` if the phone has no mail app. */
  openDraftInMailApp(): Promise<boolean>;
}

const EMPTY_DRAFT: ContactDraft = { message: '', replyTo: '' };

export function createContactService({
  buildConfig: { appVersion, contactAddress },
  contactClient,
  mailComposer,
}: Pick<Adapters, 'buildConfig' | 'contactClient' | 'mailComposer'>): ContactService {
  const store = createStore<ContactState>(() => ({ ...EMPTY_DRAFT, status: 'editing', invalidFields: [] }));

  return {
    store,
    editDraft: (changes) =>
      store.setState(({ invalidFields }) => ({
        ...changes,
        status: 'editing',
        invalidFields: invalidFields.filter((field) => !(field in changes)),
      })),
    async sendDraft() {
      const { message, replyTo, status } = store.getState();
      if (status === 'sending' || !contactClient) return;
      const request = contactRequestSchema.safeParse({ message, replyTo, appVersion });
      if (!request.success) {
        store.setState({ invalidFields: request.error.issues.flatMap((issue) => issue.path) });
        return;
      }
      store.setState({ status: 'sending' });
      const result = await contactClient.sendMessage(request.data);
      store.setState({ status: result, ...(result === 'sent' && EMPTY_DRAFT) });
    },
    openDraftInMailApp: () =>
      mailComposer.openDraft({
        recipient: contactAddress ?? '',
        subject: getContactSubject(appVersion),
        body: store.getState().message,
      }),
  };
}
