/** Real SQLite (sql.js) as expo-sqlite's native module. Databases are files on the fake disk. */
const { codedError, isIos } = require('./device');
const { disk } = require('./disk.fake');
const { faults } = require('./faults.fake');

const FOLDER = `${disk.pathOf(disk.roots.document)}/SQLite`;
const IN_MEMORY = ':memory:';
const CHANGE =
  /(?:^|;)\s*((?:INSERT|UPDATE|DELETE|REPLACE|CREATE|DROP|ALTER|VACUUM|COMMIT|PRAGMA user_version\s*=)[^(;\n]*)/im;
const SQLITE_ERROR = 1;

const connections = new Set();

/** Android writes the code as a raw character, so only the text can be relied on. */
function sqliteError(text) {
  const code = isIos ? SQLITE_ERROR : String.fromCharCode(SQLITE_ERROR);
  return codedError('ERR_INTERNAL_SQLITE_ERROR', `Error code ${code}: ${text}`);
}

const connectionTo = (path) => [...connections].find((connection) => connection.path === path);

class NativeDatabase {
  users = 0;

  constructor(location) {
    this.path = location === IN_MEMORY ? null : disk.pathOf(location);
    // The native module hands out the open connection again, and counts its users.
    return (this.path && connectionTo(this.path)) ?? this;
  }

  async initAsync() {
    faults.assertAlive();
    if (this.users++ > 0) return;
    this.opened = this.isOnDisk() ? disk.read(this.path) : new Uint8Array();
    this.db = new global.SQL.Database(this.opened);
    connections.add(this);
    if (this.path) disk.write(this.path, () => this.bytes());
  }

  async execAsync(sql) {
    this.run(sql, () => this.db.exec(sql));
  }

  async prepareAsync(statement, sql) {
    Object.assign(statement, { sql, prepared: this.call(() => this.db.prepare(sql)) });
  }

  async isInTransactionAsync() {
    return this.call(() => this.isInTransaction());
  }

  async closeAsync() {
    this.call(() => --this.users === 0 && this.disconnect());
  }

  isOnDisk() {
    return this.path !== null && disk.isFile(this.path);
  }

  isInTransaction() {
    try {
      this.db.exec('BEGIN; ROLLBACK');
      return false;
    } catch (error) {
      return error.message.includes('within a transaction');
    }
  }

  call(action) {
    faults.assertAlive();
    if (!connections.has(this)) throw codedError('ERR_ACCESS_CLOSED_RESOURCE', 'Access to closed resource');
    try {
      return action();
    } catch (error) {
      throw sqliteError(error.message ?? error);
    }
  }

  run(sql, action) {
    return this.call(() => {
      const change = CHANGE.exec(sql)?.[1].trim();
      if (change) faults.step(change);
      if (change && disk.free === 0) {
        if (this.isInTransaction()) this.db.exec('ROLLBACK');
        throw new Error('database or disk is full');
      }
      if (change) this.changed = true;
      return action();
    });
  }

  /** sql.js exports a fresh copy, which differs in its header, and cannot make one of a damaged file. */
  bytes() {
    if (!this.changed) return this.opened;
    try {
      this.db.exec('SELECT 1 FROM sqlite_schema');
    } catch {
      return this.opened;
    }
    return this.db.export();
  }

  disconnect() {
    if (this.isInTransaction()) this.db.exec('ROLLBACK');
    if (this.isOnDisk()) disk.write(this.path, disk.read(this.path));
    connections.delete(this);
    this.db.close();
  }
}

class NativeStatement {
  async runAsync(connection, values, blobs, asArray) {
    const { db } = connection;
    return connection.run(this.sql, () => {
      this.prepared.bind(Object.assign(asArray ? [] : {}, values, blobs));
      const firstRowValues = this.nextRow() ?? [];
      const changes = db.getRowsModified();
      return {
        firstRowValues,
        changes,
        lastInsertRowId: db.exec('SELECT last_insert_rowid()')[0].values[0][0],
      };
    });
  }

  async stepAsync(connection) {
    return connection.call(() => this.nextRow());
  }

  async getAllAsync(connection) {
    return connection.call(() => {
      const rows = [];
      for (let row = this.nextRow(); row; row = this.nextRow()) rows.push(row);
      return rows;
    });
  }

  async getColumnNamesAsync() {
    return this.prepared.getColumnNames();
  }

  async resetAsync() {
    this.prepared.reset();
  }

  async finalizeAsync() {
    this.prepared.free();
  }

  nextRow() {
    if (!this.prepared.step()) return null;
    return Array.from(this.prepared.get(), (value) =>
      ArrayBuffer.isView(value) ? new Uint8Array(value) : value,
    );
  }
}

const mockSqlite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: FOLDER,

  ensureDatabasePathExistsAsync: async () => disk.makeFolder(FOLDER),

  async deleteDatabaseAsync(location) {
    const path = disk.pathOf(location);
    if (connectionTo(path)) throw codedError('ERR_DELETE_DATABASE', 'The database is currently open');
    if (!disk.isFile(path)) throw codedError('ERR_DATABASE_NOT_FOUND', 'Database not found');
    faults.step(`delete ${path}`);
    disk.remove(path);
  },
};

jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => ({
  __esModule: true,
  default: mockSqlite,
}));
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');

faults.onRestart(() => connections.forEach((connection) => connection.disconnect()));

/** Where a database's bytes are, for `disk.read` and `disk.write`. */
const databaseUri = (name) => disk.uriOf(`${FOLDER}/${name}`);

module.exports = { databaseUri };
