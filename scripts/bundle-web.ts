import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { transformFileAsync } from '@babel/core';
import { build, type Plugin } from 'esbuild';
import { packageRoot } from '../server/paths';

const client = join(packageRoot, 'client');

const macro = createRequire(import.meta.url)('../client/babel-macro.js');

/** expo-font imports one, for pages that a server draws. */
const noNodeModules: Plugin = {
  name: 'no-node-modules',
  setup(bundler) {
    bundler.onResolve({ filter: /^node:/ }, ({ path }) => ({
      path,
      namespace: 'empty',
    }));
    bundler.onLoad({ filter: /./, namespace: 'empty' }, () => ({
      contents: '',
    }));
  },
};

/** The two steps that the app's own source also takes on its way to a phone. */
const appSource: Plugin = {
  name: 'app-source',
  setup: (bundler) =>
    bundler.onLoad({ filter: /\.tsx?$/ }, async ({ path }) => {
      if (!path.startsWith(client)) return undefined;
      const result = await transformFileAsync(path, {
        cwd: client,
        configFile: false,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: [macro, 'react-compiler'],
      });
      return {
        contents: result?.code ?? '',
        loader: path.endsWith('x') ? 'tsx' : 'ts',
      };
    }),
};

/** Bundles the app for browsers, and gives the tags that load it. Metro would keep what libraries export unused. */
export async function bundleWeb(output: string): Promise<string> {
  const { metafile } = await build({
    absWorkingDir: packageRoot,
    entryPoints: ['client/index.ts'],
    outdir: join(output, 'assets'),
    publicPath: '/assets',
    entryNames: '[name]-[hash]',
    bundle: true,
    splitting: true,
    minify: true,
    metafile: true,
    format: 'esm',
    target: ['es2022', 'safari16'],
    jsx: 'automatic',
    charset: 'utf8',
    alias: { 'react-native': 'react-native-web' },
    // Unless told, one library that uses `require` gets everyone the larger CommonJS build.
    mainFields: ['browser', 'module', 'main'],
    resolveExtensions: ['.web', ''].flatMap((platform) =>
      ['.tsx', '.ts', '.js'].map((type) => platform + type),
    ),
    loader: { '.js': 'jsx', '.png': 'file', '.ttf': 'file' },
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env': '{}',
      'process.env.NODE_ENV': '"production"',
      'process.env.EXPO_OS': '"web"',
    },
    // Zod would otherwise probe for eval, which the content policy reports as a violation.
    banner: { js: 'globalThis.__zod_globalConfig??={jitless:true};' },
    plugins: [appSource, noNodeModules],
    logLevel: 'error',
  });
  const [script = '', entry] =
    Object.entries(metafile.outputs).find(
      ([, { entryPoint }]) => entryPoint === 'client/index.ts',
    ) ?? [];
  const url = (path = ''): string => `/assets/${basename(path)}`;
  return [
    `<link rel="stylesheet" href="${url(entry?.cssBundle)}">`,
    `<script type="module" src="${url(script)}"></script>`,
    ...(entry?.imports ?? [])
      .filter(({ kind }) => kind === 'import-statement')
      .map(({ path }) => `<link rel="modulepreload" href="${url(path)}">`),
  ].join('');
}
