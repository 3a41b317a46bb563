export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** Made only by `renderPage`, so that nothing a student typed can become markup. */
  html?: string;
  /** Images that the HTML shows as `cid:<cid>`. */
  attachments?: {cid: string; filename: string; content: Buffer}[];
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
