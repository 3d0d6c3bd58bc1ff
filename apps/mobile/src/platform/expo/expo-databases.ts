import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles } from '../device';

export const expoDatabases: DatabaseFiles = {
  async open(name) {
    const database = await openDatabaseAsync(name);
    return {
      query: (statement, values = []) => database.getAllAsync(statement, values),
      runScript: (statements) => database.execAsync(statements),
      close: () => database.closeAsync(),
    };
  },
  remove: (name) => deleteDatabaseAsync(name),
};
