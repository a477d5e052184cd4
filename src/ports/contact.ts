/** The body of `POST /contact`. */
export interface ContactRequest {
  message: string;
  appVersion: string;
  replyTo?: string;
}

/** `unreachable` covers a network error and a timeout. `rejected` covers every other answer that is not 2xx. */
export type ContactResult = 'sent' | 'rateLimited' | 'rejected' | 'unreachable';

export interface ContactClient {
  /** Never rejects. */
  sendMessage(request: ContactRequest): Promise<ContactResult>;
}

export interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
}

export interface MailComposer {
  /** Opens the phone's mail app. Resolves with `false` if it has none. */
  openDraft(draft: MailDraft): Promise<boolean>;
}
