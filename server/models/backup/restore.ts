import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type * as z from 'zod';
import { OperatorError } from '../../operator-error';
import {
  lockSchema,
  migrateTo,
  migrationsKnowing,
  schemaVersion,
} from '../connection/migrate';
import { APPLICATION_NAME } from '../connection/postgres';
import type { Database, Db } from '../database';
import { entry, header, listTables, type Table } from './format';

type Reader = <Content>(shape: z.ZodType<Content>) => Promise<Content>;

// Not readline, which reads ahead without limit while a batch is being inserted.
async function* linesOf(path: string): AsyncGenerator<string> {
  const text = pipeline(
    createReadStream(path),
    createGunzip(),
    () => undefined,
  );
  let rest = '';
  for await (const chunk of text.setEncoding('utf8')) {
    const [first, ...others] = (chunk as string).split('\n');
    const lines = [rest + first, ...others];
    rest = lines.pop() ?? '';
    yield* lines;
  }
}

function damaged(path: string): OperatorError {
  return new OperatorError(
    `${path} is damaged, or is not a backup. Nothing was changed.`,
  );
}

async function refuseIfInUse(tx: Db): Promise<void> {
  const { rowCount } = await tx.execute(sql`
    select from pg_stat_activity where datname = current_database()
      and application_name = ${APPLICATION_NAME} and pid <> pg_backend_pid()`);
  if (rowCount)
    throw new OperatorError(
      'A server is using this database. Stop every one before restoring.',
    );
}

async function refuseIfFilled(tx: Db): Promise<void> {
  for (const { name } of await listTables(tx)) {
    const { rowCount } = await tx.execute(
      sql.raw(`select from ${name} limit 1`),
    );
    if (rowCount)
      throw new OperatorError(
        'This database already holds data. To replace all of it, add --force.',
      );
  }
}

/**
 * Balances and totals come back as they were saved, so the triggers that keep them must rest.
 * Foreign keys are checked once, at the end. None of this needs a superuser.
 */
async function withoutRules(
  tx: Db,
  tables: Table[],
  fill: () => Promise<void>,
): Promise<void> {
  const { rows: keys } = await tx.execute<{ drop: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  const triggers = (turn: string): string[] =>
    tables.map(({ name }) => `alter table ${name} ${turn} trigger user`);
  await tx.execute(
    sql.raw(
      [...keys.map(({ drop }) => drop), ...triggers('disable')].join(';'),
    ),
  );
  await fill();
  await tx.execute(
    sql.raw([...keys.map(({ add }) => add), ...triggers('enable')].join(';')),
  );
}

/** Replaces the database with a backup of this or an earlier release, wholly or not at all. */
export async function restore(
  database: Database,
  path: string,
  force: boolean,
): Promise<number> {
  const lines = linesOf(path);
  const read: Reader = async (shape) => {
    try {
      return shape.parse(JSON.parse((await lines.next()).value));
    } catch {
      throw damaged(path);
    }
  };
  const saved = await read(header);
  migrationsKnowing(saved.schemaVersion, 'backup');

  let total = 0;
  async function insertRows(tx: Db, tables: Table[]): Promise<void> {
    for (
      let next = await read(entry);
      'table' in next;
      next = await read(entry)
    ) {
      const { table, rows } = next;
      const known = tables.find(({ name }) => name === table);
      if (!known) throw damaged(path);
      const [name, columns] = [sql.raw(known.name), sql.raw(known.columns)];
      await tx.execute(sql`insert into ${name} (${columns}) overriding system value
        select ${columns} from unnest(${sql.param(rows)}::${name}[])`);
      total += rows.length;
    }
    // Reading to the very end is what checks the file's checksum.
    if (!(await lines.next().catch(() => null))?.done) throw damaged(path);
  }

  await database.transaction(async (tx) => {
    await lockSchema(tx);
    migrationsKnowing(await schemaVersion(tx), 'database');
    await refuseIfInUse(tx);
    if (!force) await refuseIfFilled(tx);
    await tx.execute(
      sql`drop schema if exists public, drizzle cascade; create schema public`,
    );
    await migrateTo(tx, saved.schemaVersion);
    const tables = await listTables(tx);
    await withoutRules(tx, tables, () => insertRows(tx, tables));
    for (const { name, value } of saved.sequences) {
      await tx.execute(sql`select setval(${name}, ${value})`);
    }
    await migrateTo(tx);
  });
  await database.pool.query('vacuum analyze');
  return total;
}
