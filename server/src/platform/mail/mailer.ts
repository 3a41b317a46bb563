/** Plain text only, so that nothing a student typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

/** The mail server will never take this mail. */
export class MailRejected extends Error {}

export interface Mailer {
  /**
   * One that throws is tried again with the same `id`, unless it throws `MailRejected`.
   * Its errors are logged, so they must not name the recipient.
   */
  send(mail: Mail, id: string): Promise<void>;
}
