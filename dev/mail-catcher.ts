import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Mail } from '@bringsel/server/src/mail/smtp';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that hands each mail to `onMail` and delivers none. */
export async function startMailCatcher(onMail: (mail: Mail) => void, port = 0) {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) onMail({ to: address, subject, text });
        done();
      }, done);
    },
  });
  // A sender that hangs up early is no reason to stop.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const bound = (smtp.server.address() as AddressInfo).port;
  return {
    port: bound,
    url: `smtp://127.0.0.1:${bound}`,
    close: () => new Promise<void>((closed) => smtp.close(closed)),
  };
}
