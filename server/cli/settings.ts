import { resolve } from 'node:path';
import * as z from 'zod';
import { OperatorError } from '../operator-error';

function urlOf(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be a URL such as ${example}` });
}

const PORT_RANGE = 'must be a whole number from 0 to 65535';

const proxyAddress = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

/** `true` trusts one proxy and not the whole header, whose start any caller can write. */
const proxies = z.union(
  [
    z.string().regex(/^\d+$/).transform(Number),
    z.stringbool().transform(Number),
    z
      .string()
      .transform((list) => list.split(/\s*,\s*/))
      .pipe(z.array(proxyAddress)),
  ],
  'must be the number of proxies, or their addresses with commas between',
);

const environment = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_RANGE)
    .transform(Number)
    .pipe(z.number().max(65535, PORT_RANGE))
    .default(3000),
  HOST: z
    .union([z.ipv6(), z.hostname()], 'must be an IP address or a host name')
    .default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  // Not checked as a URL, since the form for a Unix socket has no host.
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must be a URL such as postgres://user:password@localhost/barbershop',
    )
    .optional(),
  PUBLIC_URL: urlOf(/^https?$/, 'https://book.example.com')
    .transform((text) => new URL(text))
    .refine(
      ({ href, origin }) => href === `${origin}/`,
      'must end after the host and port: the app is served from the root',
    )
    .transform(({ origin }) => origin)
    .optional(),
  SMTP_URL: urlOf(
    /^smtps?$/,
    'smtps://user:password@mail.example.com',
  ).optional(),
  MAIL_FROM: z.email('must be an email address').optional(),
  TRUST_PROXY: proxies.default(0),
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  publicUrl: string | undefined;
  smtpUrl: string | undefined;
  mailFrom: string | undefined;
  trustProxy: number | string[];
}

/** A blank variable counts as unset. Errors never repeat a value, which may hold a password. */
export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const { data, error } = environment.safeParse(
    Object.fromEntries(
      Object.entries(variables).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    ),
  );
  if (error) {
    throw new OperatorError(
      error.issues
        .map(({ path, message }) => `${String(path[0])} ${message}.`)
        .join('\n'),
    );
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    trustProxy: data.TRUST_PROXY,
  };
}
