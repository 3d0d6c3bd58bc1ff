import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { Inbox } from '@catkin/dev/server/inbox';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, which delivers to an inbox. */
export async function startMailServer() {
  const inbox = new Inbox();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const [head, ...body] = (await text(stream)).split('\r\n\r\n');
      const subject = /^Subject: (.*)$/m.exec(head)[1];
      for (const { address } of envelope.rcptTo) {
        await inbox.send({ from: envelope.mailFrom.address, to: address, subject, text: body.join('\n\n') });
      }
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    inbox,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
