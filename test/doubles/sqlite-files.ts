import initSqlJs from 'sql.js';

/** Real SQLite, with its files in memory. They outlive their connections, as files on a phone do. */
export class SqliteFiles {
  files = new Map();
  /** Called before every statement, so that a test can fail one. */
  beforeStatement = (_statement, _values) => undefined;

  async open(name) {
    const { Database } = await initSqlJs();
    if (!this.files.has(name)) this.files.set(name, new Database());
    const file = this.files.get(name);
    return {
      query: async (statement, values) => {
        this.beforeStatement(statement, values);
        const [{ columns, values: rows } = { values: [] }] = file.exec(statement, values);
        return rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
      },
      runScript: async (statements) => void file.exec(statements),
      close: async () => undefined,
    };
  }

  async remove(name) {
    this.files.get(name).close();
    this.files.delete(name);
  }
}
