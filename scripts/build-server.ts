// Bundles the server and core. What the package depends on at run time stays outside.
import { build } from 'esbuild';
import { dependencies } from '../package.json';

await build({
  entryPoints: {
    cli: 'server/cli/main.ts',
    demo: 'server/cli/demo.ts',
    'engine-worker': 'server/models/connection/engine-worker.ts',
    'file-worker': 'server/services/files/worker.ts',
  },
  outdir: 'dist',
  bundle: true,
  // Without chunks, whatever is imported lazily would load at every start.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});
