import type { SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';

import { Failure, type StorageFailure } from '@/domain/failure';

export type Connection = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync'>;

/** More statements for the same transaction, which stand or fall with it. */
export type Alongside = (sql: Connection) => Promise<void>;

/**
 * The one connection, behind one queue. expo-sqlite lets any other statement join an open transaction, so
 * reads wait their turn too. A task must not call back into the database: it would wait for itself.
 */
export class Database {
  private readonly inTurn = pLimit(1);

  constructor(private readonly connection: SQLiteDatabase) {}

  read<Result>(task: (sql: Connection) => Promise<Result>): Promise<Result> {
    return this.inTurn(() => task(this.connection));
  }

  /** Runs the task in a transaction: all of it is stored, or none. */
  write<Result>(task: (sql: Connection) => Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      try {
        await this.connection.execAsync('BEGIN IMMEDIATE');
        const result = await task(this.connection);
        await this.connection.execAsync('COMMIT');
        return result;
      } catch (cause) {
        // SQLite rolls back by itself on a full disk, and a second ROLLBACK would hide that error.
        if (await this.connection.isInTransactionAsync()) await this.connection.execAsync('ROLLBACK');
        throw String(cause).includes('disk is full')
          ? new Failure<StorageFailure>('storageFull', { cause })
          : cause;
      }
    });
  }

  close(): Promise<void> {
    return this.inTurn(() => this.connection.closeAsync());
  }
}
