import {MINUTE, SECOND} from '@carpool/core';
import {createTransport} from 'nodemailer';
import {MailRejected, type Mail} from '../../platform/mail/mailer';
import {isLoopback} from './loopback';

interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
}

const TIMEOUTS = {
  connectionTimeout: 30 * SECOND,
  // RFC 5321, 4.5.3.2.6: a client that gives up sooner on an acknowledgement sends the mail twice.
  socketTimeout: 10 * MINUTE,
};

/** The operator's URL, with defaults for the options that it leaves out. */
export function withDefaults(smtpUrl: string): URL {
  const url = new URL(smtpUrl);
  const requireTLS = !isLoopback(url.hostname) && url.searchParams.get('ignoreTLS') !== 'true';
  for (const [name, value] of Object.entries({...TIMEOUTS, requireTLS})) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return url;
}

/** Refusals of the sender, which the operator can mend, and so which mail waits out. */
const SENDER_FAULT = /^5(30|\d\d[ -]5\.(7\.\d|1\.[78]|4\.5))|relay|sender|authenticat/i;

function explain({code, command = '', response = '', message}: SmtpError): Error {
  if (code === 'EENVELOPE' && !response) return new MailRejected('The address is not valid');
  if (code === 'ETLS' && command === 'STARTTLS') {
    return new Error(`${message}. To send mail unencrypted, add ?requireTLS=false to SMTP_URL`);
  }
  if (response === '' || !/^(RCPT TO|DATA)/.test(command)) {
    return new Error(message.replace(/\S+@\S+/g, '<address>'));
  }
  // These replies may quote the recipient in any form, so only their numbers are kept.
  const status = `SMTP answered ${command} with ${/^\d*([ -]\d\.\d+\.\d+)?/.exec(response)?.[0]}`;
  const isForGood = response.startsWith('5') && !SENDER_FAULT.test(response);
  return isForGood ? new MailRejected(status) : new Error(status);
}

function fail(error: SmtpError): never {
  throw explain(error);
}

/** The bare address in "Name <address>". */
export const addressOf = (from: string): string => /<(.+)>$/.exec(from)?.[1] ?? from;

export function createSmtpMailer(smtpUrl: string, sender: {from: string; replyTo?: string}) {
  const transport = createTransport(withDefaults(smtpUrl).href);
  const domain = addressOf(sender.from).split('@')[1];
  return {
    async send(mail: Mail, id: string) {
      // With one Message-ID, inboxes can hide a mail that a crash sent twice.
      await transport.sendMail({...mail, ...sender, messageId: `<${id}@${domain}>`}).catch(fail);
    },
    /** Connects and signs in, and sends nothing. */
    check: () => transport.verify().catch(fail),
  };
}
