import { readdirSync } from 'node:fs';
import { defineConfig } from '@lingui/cli';
import { extractor } from '@lingui/cli/api';
import { formatter } from '@lingui/format-po';

export default defineConfig({
  // English is the source itself, so it has no catalogue.
  locales: readdirSync('client/locales').map((file) => file.replace('.po', '')),
  catalogs: [
    {
      path: 'client/locales/{locale}',
      include: ['client/{app,components,hooks,services}/**', 'core', 'server'],
      exclude: ['**/{node_modules,test,compiled}/**', '**/*.{test,d}.ts'],
    },
  ],
  format: formatter({ origins: false }),
  extractors: [
    {
      match: extractor.match,
      // Core and the server run without Babel, so they mark their words with calls, not macros.
      extract: (file, code, ...rest) =>
        extractor.extract(
          file,
          code.replace(/\b(phrase|fault)\(/g, 'i18n._('),
          ...rest,
        ),
    },
  ],
});
