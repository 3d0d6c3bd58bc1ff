import { Mutex } from 'async-mutex';
import type { DatabaseFiles, SqlConnection, SqlValue } from '../platform/device';
import { migrateLocal } from './migrations';

/** The database, or a turn at it. */
export type Sql = Pick<SqlConnection, 'query'>;

/** One connection and one queue: expo-sqlite lets overlapping work run into each other's transactions. */
export class LocalDatabase implements Sql {
  private readonly queue = new Mutex();
  private isClosed = false;

  private constructor(private readonly connection: SqlConnection) {}

  static async open(files: DatabaseFiles, name: string): Promise<LocalDatabase> {
    const connection = await files.open(name);
    try {
      await migrateLocal(connection);
    } catch (error) {
      await connection.close();
      throw error;
    }
    return new LocalDatabase(connection);
  }

  /** Nothing else touches the database until `work` is done. */
  inTurn<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.queue.runExclusive(() => {
      if (this.isClosed) throw new Error('The database is closed.');
      return work(this.connection);
    });
  }

  query<Row>(statement: string, values?: SqlValue[]): Promise<Row[]> {
    return this.inTurn((sql) => sql.query<Row>(statement, values));
  }

  /** Lets the work that is already queued finish first. */
  close(): Promise<void> {
    return this.inTurn(() => {
      this.isClosed = true;
      return this.connection.close();
    });
  }
}
