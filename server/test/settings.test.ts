import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from '../cli/settings';

test('with nothing set, or blanks, the server is embedded, on loopback and trusts no proxy', () => {
  const defaults = {
    port: 3000,
    host: '127.0.0.1',
    dataDir: resolve('data'),
    trustProxy: 0,
    workers: 1,
  };
  expect(readSettings({})).toEqual(defaults);
  expect(readSettings({ PORT: '', DATABASE_URL: ' ', HOST: '' })).toEqual(
    defaults,
  );
});

test.each([
  ['PORT', ' 8080 ', { port: 8080 }],
  ['HOST', '::', { host: '::' }],
  ['HOST', '0.0.0.0', { host: '0.0.0.0' }],
  [
    'PUBLIC_URL',
    'HTTPS://Book.Example.com:443/',
    { publicUrl: 'https://book.example.com' },
  ],
  [
    'DATABASE_URL',
    'postgresql:///book?host=/run/postgresql',
    { databaseUrl: 'postgresql:///book?host=/run/postgresql' },
  ],
  [
    'DATABASE_URL',
    'postgres://bo@/book?host=/tmp',
    { databaseUrl: 'postgres://bo@/book?host=/tmp' },
  ],
  ['TRUST_PROXY', 'true', { trustProxy: 1 }],
  ['TRUST_PROXY', 'false', { trustProxy: 0 }],
  ['TRUST_PROXY', '2', { trustProxy: 2 }],
  [
    'TRUST_PROXY',
    'loopback, 192.0.2.0/24',
    { trustProxy: ['loopback', '192.0.2.0/24'] },
  ],
])('%s=%s is understood', (name, value, settings) => {
  expect(readSettings({ [name]: value })).toMatchObject(settings);
});

test.each([
  ['PORT', '70000'],
  ['PORT', '80.5'],
  ['HOST', 'http://secret'],
  ['PUBLIC_URL', 'secret.example.com'],
  ['PUBLIC_URL', 'https://example.com/secret'],
  ['DATABASE_URL', 'mysql://root:secret@localhost/book'],
  ['SMTP_URL', 'secret:25'],
  ['TRUST_PROXY', 'secret'],
])('%s=%s is refused by name, without repeating the value', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(
    new RegExp(`^${name} must (?!.*secret).*$`),
  );
});
