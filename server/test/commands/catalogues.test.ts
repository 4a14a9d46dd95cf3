import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { expect, test } from 'vitest';

const config = getConfig();
const [catalogue] = await getCatalogs(config);
const inSource = Object.entries((await catalogue.collect())!);

const valuesIn = (message: string) =>
  new Set(
    compileMessageOrThrow(message).flatMap((part) =>
      typeof part === 'string' ? [] : part[0],
    ),
  );

test.each(config.locales)(
  '%s translates every message in the source, with the same values',
  async (locale) => {
    const translated = (await catalogue.read(locale))!;
    expect(inSource.length).toBeGreaterThan(1000);
    expect(
      inSource
        .filter(([id]) => !translated[id]?.translation)
        .map(([id, { message = id }]) => message),
    ).toEqual([]);
    for (const [id, { message = id }] of inSource)
      expect
        .soft(valuesIn(translated[id].translation), message)
        .toEqual(valuesIn(message));
  },
);
