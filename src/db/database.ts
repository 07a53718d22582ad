import type { SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';

import { Failure, type StorageFailure } from '@/domain/failure';

import { FULL_DISK } from './full-disk';

export type Connection = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync'>;

/** More statements for the same transaction, which stand or fall with it. */
export type Alongside = (sql: Connection) => Promise<void>;

export type DatabaseFailure = 'databaseDamaged' | 'databaseMissing' | 'databaseTooNew';

/** The last is all that the browser's module says of a statement that failed while it ran. */
const UNREADABLE = /malformed|not a database|Error finalizing statement/;

/**
 * The one connection, behind one queue. expo-sqlite lets any other statement join an open transaction, so
 * reads wait their turn too. A task must not call back into the database: it would wait for itself.
 */
export class Database {
  /** Called when damage is found. From then on every task is refused. */
  onDamage?: () => void;
  private isDamaged = false;
  private readonly inTurn = pLimit(1);

  constructor(private readonly connection: SQLiteDatabase) {}

  read<Result>(task: (sql: Connection) => Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      if (this.isDamaged) throw new Failure<DatabaseFailure>('databaseDamaged');
      try {
        return await task(this.connection);
      } catch (error) {
        if (!(error instanceof Failure)) await this.refuseIfDamaged();
        throw error;
      }
    });
  }

  /** Runs the task in a transaction: all of it is stored, or none. */
  write<Result>(task: (sql: Connection) => Promise<Result>): Promise<Result> {
    return this.read(async (sql) => {
      try {
        await sql.execAsync('BEGIN IMMEDIATE');
        const result = await task(sql);
        await sql.execAsync('COMMIT');
        return result;
      } catch (error) {
        // SQLite rolls back by itself on a full disk, and a second ROLLBACK would hide that error.
        if (await this.connection.isInTransactionAsync()) await sql.execAsync('ROLLBACK');
        throw error;
      }
    }).catch((cause: unknown) => {
      throw FULL_DISK.test(String(cause)) ? new Failure<StorageFailure>('storageFull', { cause }) : cause;
    });
  }

  /** Reads the whole file, which is too slow for start-up. Fails with `databaseDamaged`. */
  verify(): Promise<void> {
    return this.inTurn(() => this.refuseIfDamaged());
  }

  close(): Promise<void> {
    return this.inTurn(() => this.connection.closeAsync());
  }

  private async refuseIfDamaged(): Promise<void> {
    const verdict = await this.connection
      .getFirstAsync<{ integrity_check: string }>('PRAGMA integrity_check(1)')
      .catch((error: unknown) => {
        if (!UNREADABLE.test(String(error))) throw error;
      });
    if (verdict?.integrity_check === 'ok') return;
    this.isDamaged = true;
    this.onDamage?.();
    throw new Failure<DatabaseFailure>('databaseDamaged');
  }
}
