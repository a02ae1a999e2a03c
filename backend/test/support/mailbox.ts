import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on the loopback address. */
export async function startMailbox() {
  const letters = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  async function storeMessage(stream, session) {
    const { subject, text, html } = await simpleParser(stream);
    const link = /https?:\/\/\S+/.exec(text)?.[0];
    const code = /Your code: (\d+)/.exec(text)?.[1];
    letters.push({
      to: session.envelope.rcptTo[0].address,
      subject,
      text,
      html,
      link,
      code,
      token: link?.split('/').at(-1),
    });
    arrivals.emit('letter');
  }
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_, done) =>
      done(mailbox.down ? Object.assign(new Error('Down'), { responseCode: 421 }) : undefined),
    // The stream fails if the sender disconnects in the middle of a message.
    onData: (stream, session, done) => storeMessage(stream, session).then(() => done(), done),
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  server.on('error', () => undefined);

  const mailbox = {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    /** Set it to turn senders away. */
    down: false,
    unread: (to: string) => letters.filter((letter) => letter.to === to),
    /** Waits for the oldest unread letter to this address whose subject matches, and takes it. */
    async take(to: string, subject = /./) {
      const signal = AbortSignal.timeout(20_000);
      for (;;) {
        const index = letters.findIndex((letter) => letter.to === to && subject.test(letter.subject));
        if (index >= 0) return letters.splice(index, 1)[0];
        await once(arrivals, 'letter', { signal });
      }
    },
    close: () => new Promise((done) => server.close(done)),
  };
  return mailbox;
}
