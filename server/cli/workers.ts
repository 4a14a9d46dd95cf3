import cluster from 'node:cluster';
import { once } from 'node:events';
import { OperatorError } from '../operator-error';

/** The listeners stay, because under npm one Ctrl-C arrives twice. */
export function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

/** Runs several serving processes on one port. If one fails they all stop, as a single server would. */
export async function superviseWorkers(count: number): Promise<void> {
  const workers = Array.from({ length: count }, () => cluster.fork());
  const exits = workers.map((worker) => once(worker, 'exit'));
  await Promise.race([stopSignal(), ...exits]);
  for (const worker of workers) worker.process.kill();
  const statuses = await Promise.all(exits);
  if (statuses.some(([status, signal]) => status || signal === 'SIGKILL'))
    throw new OperatorError('A worker failed, so the server has stopped.');
}
