// PGlite crashes inside Jest's sandbox, so the in-memory backend runs in this thread.
import { parentPort } from 'node:worker_threads';
import { register } from 'tsx/esm/api';

register();
const { startMemoryBackend } =
  await import('../../../server/test/memory-backend.ts');
const { jobs } = await import('../../../server/jobs/index.ts');
const { backend, call, setClock, close } = await startMemoryBackend();

const commands = {
  call,
  setClock,
  close,
  dataDir: () => backend.settings.dataDir,
  runJob: (name) => jobs[name].run(backend),
  sql: async (text, values) =>
    (await backend.database.pool.query(text, values)).rows,
};

parentPort.on('message', async ({ id, command, args }) => {
  try {
    parentPort.postMessage({
      id,
      json: JSON.stringify(await commands[command](...args)),
    });
  } catch (error) {
    const { status = 500, code, message, fields, stack } = error;
    parentPort.postMessage({
      id,
      error: {
        status,
        code,
        message: status === 500 ? stack : message,
        fields,
      },
    });
  }
});
