export interface Mail {
  subject: string;
  /** Plain text. */
  body: string;
  replyTo?: string;
}

/** Sends mail to the developer. The sender and the recipient are the implementation's own settings. */
export interface Mailer {
  /** Resolves once the mail is accepted. A rejection is logged, so it must hold no mail text and no credential. */
  sendMail(mail: Mail): Promise<void>;
}
