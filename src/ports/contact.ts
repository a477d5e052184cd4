/** The body of `POST /contact`. */
export interface ContactRequest {
  message: string;
  appVersion: string;
  replyTo?: string;
}

/**
 * - `rejected`: the server answered that it sent nothing.
 * - `unreachable`: something other than the server answered, such as a network's sign-in page.
 * - `unconfirmed`: no final response arrived, so the message may have been sent.
 */
export type ContactResult = 'sent' | 'rateLimited' | 'rejected' | 'unreachable' | 'unconfirmed';

export interface ContactClient {
  /** Never rejects. The server sends a `request` that is repeated with the same `idempotencyKey` only once. */
  sendMessage(request: ContactRequest, idempotencyKey: string): Promise<ContactResult>;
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
