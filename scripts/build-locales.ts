// Turns each catalogue into a module that loads only when its language is chosen, and lists them.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { formatter } from '@lingui/format-po';
import { packageRoot } from '../server/paths';

const source = join(packageRoot, 'client/locales');
const output = join(packageRoot, 'core/language/compiled');

function entryOf(locale: string, load: string): string {
  const names = new Intl.DisplayNames(locale, {
    type: 'language',
    languageDisplay: 'standard',
  });
  const name = names
    .of(locale)
    ?.replace(/^./u, (first) => first.toLocaleUpperCase(locale));
  return `'${locale}': { name: ${JSON.stringify(name)}, load: ${load} },`;
}

mkdirSync(output, { recursive: true });
const entries = [entryOf('en', 'async () => ({ messages: {} })')];
for (const filename of readdirSync(source)) {
  const locale = filename.replace('.po', '');
  const catalogue = await formatter().parse(
    readFileSync(join(source, filename), 'utf8'),
    { locale, sourceLocale: 'en', filename },
  );
  const messages = Object.entries(catalogue ?? {})
    .map(([id, { translation }]) => [id, translation])
    .filter(([, translation]) => translation);
  writeFileSync(
    join(output, `${locale}.ts`),
    `export const messages: Record<string, string> = ${JSON.stringify(Object.fromEntries(messages))};\n`,
  );
  entries.push(entryOf(locale, `() => import('./${locale}')`));
}
writeFileSync(
  join(output, 'index.ts'),
  `export const CATALOGUES = {\n${entries.join('\n')}\n};\n`,
);
