import { expect, test } from 'vitest';
import { startMailbox } from '../mailbox';
import { linkIn } from '../outbox';
import { eventually, scratchPath, startServer } from '../program';

test('a server that is killed while mailing loses nothing', async () => {
  const mailbox = await startMailbox({ secure: true });
  const settings = { DATA_DIR: scratchPath('data'), SMTP_URL: mailbox.smtpUrl };
  mailbox.state.stall = new Promise(() => undefined);
  const killed = await startServer(settings);
  const { email } = await killed.customer();
  await eventually(() => expect(mailbox.state.stalled).toBe(1));
  await killed.stop('SIGKILL');
  mailbox.state.stall = null;

  const server = await startServer(settings);
  await eventually(() => expect(mailbox.mailTo(email)).toHaveLength(1));
  await server
    .as()
    .confirmEmail(linkIn(mailbox.mailTo(email), '/confirm-email'));
  await Promise.all([server.stop(), mailbox.close()]);
});
