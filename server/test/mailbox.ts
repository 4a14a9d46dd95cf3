import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { generate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. With `secure`, it needs STARTTLS and a login. */
export async function startMailbox({ secure = false } = {}) {
  const received: { to: string[]; raw: string }[] = [];
  const state = {
    refusing: false,
    hangingUp: false,
    /** While set, a mail is read but not yet taken. */
    stall: null as Promise<unknown> | null,
    stalled: 0,
  };
  const keys =
    secure &&
    generate([{ name: 'commonName', value: 'localhost' }], { keySize: 2048 });
  const sockets = new Set<Socket>();
  const server = new SMTPServer({
    ...(keys
      ? { key: keys.private, cert: keys.cert }
      : { authOptional: true, disabledCommands: ['STARTTLS'] }),
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === 'secret'
        ? done(null, { user: username })
        : done(new Error('Wrong login')),
    onRcptTo(_address, _session, done) {
      if (state.hangingUp) for (const socket of sockets) socket.destroy();
      done(
        state.refusing
          ? Object.assign(new Error('Try later'), { responseCode: 451 })
          : undefined,
      );
    },
    async onData(stream, { envelope }, done) {
      const parts = await stream.toArray().catch(done);
      if (!parts) return;
      const raw = Buffer.concat(parts).toString();
      if (state.stall) state.stalled += 1;
      await state.stall;
      received.push({ to: envelope.rcptTo.map(({ address }) => address), raw });
      done();
    },
  }).on('error', () => undefined);
  const listener = server
    .listen(0, '127.0.0.1')
    .on('connection', (socket: Socket) => sockets.add(socket));
  await once(listener, 'listening');
  const host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return {
    state,
    smtpUrl: secure
      ? `smtp://shop:secret@${host}?tls.rejectUnauthorized=false`
      : `smtp://${host}`,
    mailTo: (email: string) =>
      received.filter(({ to }) => to.includes(email)).map(({ raw }) => raw),
    close: () => new Promise<void>((done) => server.close(done)),
  };
}
