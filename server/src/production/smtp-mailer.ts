import {SECOND} from '@carpool/core';
import {createTransport} from 'nodemailer';
import type {Mail} from '../mail/mailer';

/** Nodemailer's own run to minutes, which would stall the outbox and a shutdown. */
const TIMEOUTS = {
  connectionTimeout: 10 * SECOND,
  greetingTimeout: 10 * SECOND,
  socketTimeout: 20 * SECOND,
};

export function createSmtpMailer(smtpUrl: string, from: string) {
  const url = new URL(smtpUrl);
  for (const [name, milliseconds] of Object.entries(TIMEOUTS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(milliseconds));
  }
  const transport = createTransport(url.href);
  return {
    send: async (mail: Mail) => void (await transport.sendMail({...mail, from})),
    /** Connects and signs in, and sends nothing. */
    check: () => transport.verify(),
  };
}
