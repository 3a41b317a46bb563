import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {SMTPServer, type SMTPServerOptions} from 'smtp-server';

/** A real SMTP server on loopback, which keeps what it is sent. */
export async function startMailbox(port: number, options: SMTPServerOptions = {}) {
  const received: {to: string[]; text: string}[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, {envelope}, done) =>
      void text(stream).then(mail => {
        const to = envelope.rcptTo.map(({address}) => address);
        received.push({to, text: mail.replaceAll('=\r\n', '')});
        done();
      }, done),
    ...options,
  });
  // Killed servers reset their connections.
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {received, close: () => smtp.close()};
}
