import {SECOND} from '@carpool/core';
import {createTransport} from 'nodemailer';
import {NoSuchMailbox, type Mail} from '../../platform/mail/mailer';

/** In each process. Mail servers limit a sender's connections, so this stays small. */
export const SMTP_CONNECTIONS = 5;

/** Nodemailer's own run to minutes, which would stall the outbox and a shutdown. */
const TIMEOUTS = {
  connectionTimeout: 10 * SECOND,
  greetingTimeout: 10 * SECOND,
  socketTimeout: 20 * SECOND,
};

/** Other refusals, such as "relay denied", may be the operator's to mend, so their mail waits. */
const UNKNOWN_MAILBOX = /^5\d\d[ -]5\.1\.10?\b/;

function explain(error: {command?: string; response?: string}): never {
  const {command, response = ''} = error;
  throw command === 'RCPT TO' && UNKNOWN_MAILBOX.test(response) ? new NoSuchMailbox() : error;
}

export function createSmtpMailer(smtpUrl: string, from: string) {
  const url = new URL(smtpUrl);
  for (const [name, milliseconds] of Object.entries(TIMEOUTS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(milliseconds));
  }
  const transport = createTransport(url.href);
  return {
    send: async (mail: Mail) => void (await transport.sendMail({...mail, from}).catch(explain)),
    /** Connects and signs in, and sends nothing. */
    check: () => transport.verify(),
  };
}
