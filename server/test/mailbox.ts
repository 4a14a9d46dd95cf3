import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. */
export async function startMailbox() {
  const received: { to: string[]; raw: string }[] = [];
  const state = { refusing: false };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, done) =>
      done(
        state.refusing
          ? Object.assign(new Error('Try later'), { responseCode: 451 })
          : undefined,
      ),
    async onData(stream, { envelope }, done) {
      const raw = Buffer.concat(await stream.toArray()).toString();
      received.push({ to: envelope.rcptTo.map(({ address }) => address), raw });
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    state,
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mailTo: (email: string) =>
      received.filter(({ to }) => to.includes(email)).map(({ raw }) => raw),
    close: () => new Promise<void>((done) => server.close(done)),
  };
}
