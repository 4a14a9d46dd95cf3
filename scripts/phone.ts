// Serves the API to the local network, and starts Expo with the app pointed at it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { runCommand } from '../server/cli/command';
import { readSettings } from '../server/cli/settings';
import { OperatorError } from '../server/operator-error';

const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vbox|utun|vEthernet)/;

function localAddress(): string {
  const [found] = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal);
  if (found) return found.address;
  throw new OperatorError(
    'No local network was found. Join one, or set PUBLIC_URL.',
  );
}

await runCommand(async () => {
  const { port, publicUrl = `http://${localAddress()}:${port}` } = readSettings(
    process.env,
  );
  const server = spawn(process.execPath, ['dist/cli.js', 'serve'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { HOST: '0.0.0.0', ...process.env, PUBLIC_URL: publicUrl },
  });
  // Its first line says that it listens.
  await Promise.race([once(server.stdout, 'data'), once(server, 'exit')]);
  if (server.exitCode !== null)
    throw new OperatorError('The server did not start.');
  console.log(`The server is open to your network at ${publicUrl}`);

  // Expo's cache would keep the address of an earlier run.
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(
    process.execPath,
    [cli, 'start', '--clear', ...process.argv.slice(2)],
    {
      cwd: 'client',
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: publicUrl,
      },
    },
  );
  const exits = [server, expo].map((child) => once(child, 'exit'));
  await Promise.race([
    ...exits,
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  server.kill();
  expo.kill();
  await Promise.all(exits);
});
