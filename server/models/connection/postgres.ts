import pg from 'pg';
import { databaseOver, type Database } from '../database';

export function postgresDatabase(connectionString: string): Database {
  return databaseOver(new pg.Pool({ connectionString, pipeline: true }));
}
