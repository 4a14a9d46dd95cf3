import { expect, test } from 'vitest';
import { startWorld } from './world';

const FINGERPRINT = Array(32).fill('AB').join(':');
const named = await startWorld({
  appleAppId: 'ABCDE12345.app.example',
  androidPackage: 'app.example',
  androidFingerprints: [FINGERPRINT],
});
const unnamed = await startWorld();
const FILES = ['apple-app-site-association', 'assetlinks.json'];
const filesOf = ({ origin }: { origin: string }) =>
  Promise.all(
    FILES.map((file) =>
      fetch(`${origin}/.well-known/${file}`, { redirect: 'error' }),
    ),
  );

test('the apps named in the settings may open shared and mailed links', async () => {
  const answers = await filesOf(named);
  for (const { headers } of answers)
    expect(headers.get('content-type')).toMatch(/^application\/json/);
  expect(
    await Promise.all(answers.map((answer) => answer.json())),
  ).toMatchObject([
    {
      applinks: {
        details: [
          {
            appIDs: ['ABCDE12345.app.example'],
            components: expect.arrayContaining([
              { '/': '/s/*' },
              { '/': '/link*' },
            ]),
          },
        ],
      },
    },
    [
      {
        target: {
          package_name: 'app.example',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ],
  ]);
});

test('with no app named, neither file is there', async () => {
  expect((await filesOf(unnamed)).map(({ status }) => status)).toEqual([
    404, 404,
  ]);
});
