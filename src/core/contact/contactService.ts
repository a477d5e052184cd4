import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../ports/adapters';
import type { ContactResult } from '../../ports/contact';
import type { Observable } from '../../ports/observable';
import { defineTable, type TableDependencies } from '../storage/table';
import { contactRequestSchema, getContactSubject } from './contactRequest';

const DRAFT_ROW_ID = 'user';
const draftTable = defineTable(
  'contactDraft',
  z.object({ id: z.literal(DRAFT_ROW_ID), message: z.string(), replyTo: z.string(), idempotencyKey: z.string() }),
);

export interface ContactDraft {
  message: string;
  replyTo: string;
}

export interface ContactState extends ContactDraft {
  status: 'editing' | 'sending' | ContactResult;
  invalidFields: readonly PropertyKey[];
  /** The same for every attempt to send one draft. `null` before its first edit. */
  idempotencyKey: string | null;
}

/** The contact form. Its draft is stored until the server has accepted it. */
export interface ContactService {
  store: Observable<ContactState>;
  /** Publishes the stored draft, unless one has been edited since launch. Never rejects. */
  loadDraft(): Promise<void>;
  /** Takes effect at once. Rejects if the write fails; the draft then lasts until the app closes. */
  editDraft(changes: Partial<ContactDraft>): Promise<void>;
  /** Does nothing in a build without a server URL. Never rejects. */
  sendDraft(): Promise<void>;
  dismissConfirmation: () => void;
  /** Resolves with `false` if the phone has no mail app. */
  openDraftInMailApp(): Promise<boolean>;
}

const EMPTY_DRAFT = { message: '', replyTo: '', idempotencyKey: null };

type Dependencies = TableDependencies &
  Pick<Adapters, 'buildConfig' | 'contactClient' | 'createId' | 'isOnline' | 'mailComposer'>;

export function createContactService(dependencies: Dependencies): ContactService {
  const { contactClient, createId, isOnline, keyValueStore, logError, mailComposer } = dependencies;
  const { appVersion, contactAddress } = dependencies.buildConfig;
  const store = createStore<ContactState>(() => ({ ...EMPTY_DRAFT, status: 'editing', invalidFields: [] }));

  async function deleteDraft(): Promise<void> {
    store.setState(EMPTY_DRAFT);
    await keyValueStore
      .writeBatch(draftTable.createDeletes(DRAFT_ROW_ID))
      .catch((error: unknown) => logError('Deleting the contact draft', error));
  }

  return {
    store,
    async loadDraft() {
      try {
        const [row] = (await draftTable.loadRows(dependencies)).rows;
        if (!row || store.getState().idempotencyKey !== null) return;
        store.setState({ message: row.message, replyTo: row.replyTo, idempotencyKey: row.idempotencyKey });
      } catch (error) {
        logError('Loading the contact draft', error);
      }
    },
    editDraft(changes) {
      const state = store.getState();
      const { message = state.message, replyTo = state.replyTo } = changes;
      const draft = { message, replyTo, idempotencyKey: state.idempotencyKey ?? createId() };
      const invalidFields = state.invalidFields.filter((field) => !(field in changes));
      store.setState({ ...draft, invalidFields, status: 'editing' });
      return keyValueStore.writeBatch([draftTable.createPut({ id: DRAFT_ROW_ID, ...draft })]);
    },
    async sendDraft() {
      const { message, replyTo, status, idempotencyKey } = store.getState();
      if (status === 'sending' || !contactClient) return;
      const request = contactRequestSchema.safeParse({ message, replyTo, appVersion });
      if (!request.success) {
        store.setState({ invalidFields: request.error.issues.flatMap((issue) => issue.path) });
        return;
      }
      store.setState({ status: 'sending' });
      const wasOnline = isOnline.getState();
      // A valid draft has been edited, so it has a key.
      const result = await contactClient.sendMessage(request.data, idempotencyKey!);
      store.setState({ status: result === 'unconfirmed' && !wasOnline ? 'unreachable' : result });
      if (result === 'sent') await deleteDraft();
    },
    dismissConfirmation: () => store.setState({ status: 'editing' }),
    openDraftInMailApp: () =>
      mailComposer.openDraft({
        recipient: contactAddress ?? '',
        subject: getContactSubject(appVersion),
        body: store.getState().message,
      }),
  };
}
