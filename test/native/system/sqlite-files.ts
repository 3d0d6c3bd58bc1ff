import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

const engine = initSqlJs({ wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')) });

class NativeStatement {
  async runAsync(_database, values) {
    this.prepared.bind(Object.values(values));
    return { firstRowValues: this.prepared.step() ? this.prepared.get() : [] };
  }

  async getAllAsync() {
    const rows = [];
    while (this.prepared.step()) rows.push(this.prepared.get());
    return rows;
  }

  getColumnNamesAsync = async () => this.prepared.getColumnNames();
  finalizeAsync = async () => this.prepared.free();
}

/** The native half of expo-sqlite, on real SQLite. The files outlive the app's process. */
export class SqliteFiles {
  files = new Map();
  /** Awaited before a database opens. */
  beforeOpen = async () => undefined;

  modules() {
    const { files } = this;
    const beforeOpen = () => this.beforeOpen();
    const open = new Set();

    class NativeDatabase {
      constructor(path) {
        this.path = path;
      }

      get file() {
        if (!open.has(this.path)) throw new Error('Access to closed resource');
        return files.get(this.path);
      }

      async initAsync() {
        await beforeOpen();
        if (!files.has(this.path)) files.set(this.path, new (await engine).Database());
        open.add(this.path);
      }

      execAsync = async (source) => void this.file.exec(source);
      prepareAsync = async (statement, source) => void (statement.prepared = this.file.prepare(source));
      closeAsync = async () => void open.delete(this.path);
    }

    return {
      ExpoSQLite: {
        NativeDatabase,
        NativeStatement,
        defaultDatabaseDirectory: '/SQLite',
        ensureDatabasePathExistsAsync: async () => undefined,
        async deleteDatabaseAsync(path) {
          if (open.has(path)) throw new Error(`Unable to delete ${path}, which is open`);
          if (!files.delete(path)) throw new Error(`${path} not found`);
        },
      },
    };
  }
}
