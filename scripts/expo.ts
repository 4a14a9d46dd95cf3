import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { packageRoot } from '../server/paths';

const client = join(packageRoot, 'client');

/** Runs Expo's command line on the app, with no call to Expo's own servers. */
export function startExpo(
  args: string[],
  variables: NodeJS.ProcessEnv,
): ChildProcess {
  const cli = createRequire(join(client, 'package.json')).resolve(
    'expo/bin/cli',
  );
  return spawn(process.execPath, [cli, ...args], {
    cwd: client,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...variables,
    },
  });
}
