// The native half of expo-sqlite, on sql.js. The library's own JavaScript runs as it is.
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () => {
  class NativeDatabase {
    constructor(path) {
      this.name = path.split('/').at(-1);
    }

    async initAsync() {
      const { databases } = require('../phone').phone;
      this.connection = databases.get(this.name) ?? await require('../../../scripts/sqlite').openSqlite();
      if (this.name !== ':memory:')
        databases.set(this.name, this.connection);
    }

    execAsync = sql => this.connection.execAsync(sql);
    prepareAsync = async (statement, sql) => Object.assign(statement, { prepared: this.connection.database.prepare(sql) });
    closeAsync = async () => {};
  }

  class NativeStatement {
    async runAsync(_database, values) {
      this.prepared.bind(Object.values(values));
      return { firstRowValues: this.prepared.step() ? this.prepared.get() : [] };
    }

    async getAllAsync() {
      const rows = [];
      while (this.prepared.step())
        rows.push(this.prepared.get());
      return rows;
    }

    getColumnNamesAsync = async () => this.prepared.getColumnNames();
    finalizeAsync = async () => this.prepared.free();
  }

  return { __esModule: true, default: { NativeDatabase, NativeStatement, defaultDatabaseDirectory: '/SQLite', ensureDatabasePathExistsAsync: async () => {} } };
});
