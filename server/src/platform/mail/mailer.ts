/** Plain text only, so that nothing a student typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export class NoSuchMailbox extends Error {}

export interface Mailer {
  /** One that throws is tried again, unless it throws `NoSuchMailbox`. */
  send(mail: Mail): Promise<void>;
}
