import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, vi } from 'vitest';
import { packageRoot } from '../paths';
import { httpClient } from './http-client';
import { seeding } from './seeding';

export type Variables = Record<string, string>;

const scratch = mkdtempSync(join(tmpdir(), 'barbershop-commands-'));
const running = new Set<ChildProcess>();

afterAll(async () => {
  await Promise.all(
    [...running].map((child) => child.kill('SIGKILL') && once(child, 'close')),
  );
  rmSync(scratch, { recursive: true });
});

/** A path that does not exist yet, and is removed after the test file. */
export function scratchPath(name: string) {
  return join(mkdtempSync(join(scratch, 'each-')), name);
}

export function eventually<Result>(check: () => Result | Promise<Result>) {
  return vi.waitFor(check, { timeout: 90_000, interval: 20 });
}

/** Ten in the morning, UTC, some days from today: real processes run on the real clock. */
export function morningIn(days: number) {
  return new Date(
    new Date(Date.now() + days * 86_400_000).setUTCHours(10, 0, 0, 0),
  ).toISOString();
}

/** Starts the built command, with none of the developer's own settings. */
export function launch(
  args: string[],
  variables: Variables,
  program = join(packageRoot, 'dist/cli.js'),
) {
  const child = spawn(process.execPath, [program, ...args], {
    cwd: scratch,
    env: { PORT: '0', ...variables },
  });
  running.add(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([status]) => {
    running.delete(child);
    return { status, output };
  });
  return {
    ended,
    isRunning: () => running.has(child),
    output: () => output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

export function barbershop(args: string[], variables: Variables) {
  return launch(args, variables).ended;
}

export async function startServer(variables: Variables, program?: string) {
  const server = launch(['serve'], variables, program);
  const address = () => /running at (\S+)\n/.exec(server.output())?.[1];
  await eventually(() => expect(address() || !server.isRunning()).toBeTruthy());
  const origin = address();
  if (!origin) throw new Error(`The server did not start: ${server.output()}`);
  const as = (token?: string) => httpClient(origin, token);
  return { ...server, origin, as, ...seeding(as) };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
