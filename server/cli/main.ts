#!/usr/bin/env node
import cluster from 'node:cluster';
import { type Role, ROLES } from '@barbershop/core/status';
import { Argument, program } from 'commander';
import { version } from '../../package.json';
import { PATIENCE_MS } from '../models/database';
import { runCommand, withDatabase } from './command';
import { readSettings } from './settings';
import { superviseWorkers } from './workers';

const SETTINGS_HELP = `
Settings are environment variables:
  PORT          port to listen on (3000)
  HOST          address to listen on (127.0.0.1)
  DATA_DIR      embedded database, daily backups and mail outbox (./data)
  DATABASE_URL  a PostgreSQL server, in place of the embedded database
  PUBLIC_URL    where people reach the server; every link starts with it
  SMTP_URL      mail server; without one, mail goes to the outbox
  MAIL_FROM     sender's address (no-reply at PUBLIC_URL's host)
  TRUST_PROXY   number or addresses of the reverse proxies in front (0)
  WORKERS       processes that serve, on PostgreSQL (1)
  APPLE_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256
                the phone apps that this server's links open`;

program
  .name('barbershop')
  .description('The server of Barbershop Booking')
  .version(version)
  .addHelpText('after', SETTINGS_HELP)
  .showHelpAfterError();

// Each command loads its own code, which keeps a start quick and the server small.
program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => {
    const settings = readSettings(process.env);
    if (settings.workers > 1 && cluster.isPrimary)
      return superviseWorkers(settings.workers);
    const { serve } = await import('./serve');
    await withDatabase({ ...settings, patience: PATIENCE_MS }, (database) =>
      serve(settings, database),
    );
  });

program
  .command('import-streets')
  .description("add a region's streets and house numbers from OpenStreetMap")
  .argument('<file>', 'an .osm.pbf extract')
  .action(async (file: string) => {
    const settings = readSettings(process.env);
    const { importStreetsFrom } = await import('./import-streets');
    await withDatabase(settings, (database) =>
      importStreetsFrom(file, database),
    );
  });

program
  .command('import-postcodes')
  .description("add a country's postcodes from GeoNames")
  .argument('<file>', 'such as GB.txt')
  .action(async (file: string) => {
    const { importPostcodesFrom } = await import('./import-postcodes');
    await withDatabase(readSettings(process.env), (database) =>
      importPostcodesFrom(file, database),
    );
  });

program
  .command('backup')
  .description('save everything, photos included, to one file')
  .argument('<file>')
  .action(async (file: string) => {
    const { backUpTo } = await import('./backups');
    await backUpTo(file, readSettings(process.env));
  });

program
  .command('restore')
  .description('fill the database from a backup of either kind of database')
  .argument('<file>')
  .option('--force', 'replace the data that is there', false)
  .action(async (file: string, { force }: { force: boolean }) => {
    const { restoreFrom } = await import('./backups');
    await restoreFrom(file, force, readSettings(process.env));
  });

program
  .command('set-role')
  .description("change an account's role")
  .argument('<email>')
  .addArgument(new Argument('<role>').choices(ROLES))
  .option(
    '--close-shop',
    "close the barber's shop although it has customers",
    false,
  )
  .action(
    async (
      email: string,
      role: Role,
      { closeShop }: { closeShop: boolean },
    ) => {
      const { setRole } = await import('./set-role');
      await setRole(
        { email, role, mayCloseShop: closeShop },
        readSettings(process.env),
      );
    },
  );

await runCommand(() => program.parseAsync());
