import { writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { barbershop, scratchPath, startServer } from '../program';

test('import-postcodes is safe to repeat, and says what is wrong with a file', async () => {
  const settings = { DATA_DIR: scratchPath('data') };
  const file = scratchPath('codes.txt');
  const line = (
    country: string,
    code: string,
    town: string,
    lat: number,
    lng: number,
  ) => [country, code, town, ...Array(6), lat, lng, ''].join('\t');
  writeFileSync(file, 'code,town\n');
  expect(await barbershop(['import-postcodes', file], settings)).toMatchObject({
    status: 1,
    output: expect.stringContaining('Line 1'),
  });
  writeFileSync(
    file,
    [
      line('GB', 'NE1', 'Newcastle', 54.97, -1.61),
      line('NL', '1012', 'Amsterdam', 52.37, 4.9),
    ].join('\r\n'),
  );
  for (let run = 0; run < 2; run++)
    expect(
      (await barbershop(['import-postcodes', file], settings)).output,
    ).toContain('Imported 2 postcodes');

  const server = await startServer(settings);
  expect((await server.as().findPlaces({ q: 'ne1 6ae' })).items).toMatchObject([
    { lat: 54.97, country: 'GB' },
  ]);
  expect((await server.as().findPlaces({ q: '1012AB' })).items).toMatchObject([
    { lat: 52.37, country: 'NL' },
  ]);
  await server.stop();
});
