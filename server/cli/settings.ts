import { resolve } from 'node:path';
import * as z from 'zod';
import type { BackendSettings } from '../backend';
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

const environment = z
  .object({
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
    WORKERS: z
      .string()
      .regex(/^([1-9]|[12]\d|3[0-2])$/, 'must be a whole number from 1 to 32')
      .transform(Number)
      .default(1),
    APPLE_APP_ID: z
      .string()
      .regex(
        /^[A-Z\d]{10}\.[\w.-]+$/,
        'must be the team id, a dot and the bundle id',
      )
      .optional(),
    ANDROID_PACKAGE: z
      .string()
      .regex(
        /^\w+(\.\w+)+$/,
        'must be a package name such as com.example.barbershop',
      )
      .optional(),
    ANDROID_CERT_SHA256: z
      .string()
      .transform((list) => list.toUpperCase().split(/\s*,\s*/))
      .pipe(
        z.array(
          z
            .string()
            .regex(
              /^([\dA-F]{2}:){31}[\dA-F]{2}$/,
              'must be 32 hex pairs with colons between',
            ),
        ),
      )
      .optional(),
  })
  .refine(({ WORKERS, DATABASE_URL }) => WORKERS === 1 || DATABASE_URL, {
    path: ['WORKERS'],
    error:
      'above 1 needs DATABASE_URL: the embedded database serves one process',
  })
  .refine(
    ({ ANDROID_PACKAGE, ANDROID_CERT_SHA256 }) =>
      !ANDROID_PACKAGE === !ANDROID_CERT_SHA256,
    {
      path: ['ANDROID_PACKAGE'],
      error: 'and ANDROID_CERT_SHA256 must be set together',
    },
  );

export interface Settings extends Omit<BackendSettings, 'publicUrl'> {
  port: number;
  host: string;
  workers: number;
  databaseUrl: string | undefined;
  publicUrl: string | undefined;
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
    workers: data.WORKERS,
    appleAppId: data.APPLE_APP_ID,
    androidPackage: data.ANDROID_PACKAGE,
    androidFingerprints: data.ANDROID_CERT_SHA256,
  };
}
