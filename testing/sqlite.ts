import initSqlJs from 'sql.js';
import { openSqliteRepository } from '@/lib/storage/sqliteRepository';
import { fillDiskSql, FREE_DISK_SQL } from './fullDisk.mjs';

/** Real SQLite behind expo-sqlite's interface, with its habit of failing again on finalize. */
export async function openDatabase(bytes?) {
  const raw = new (await initSqlJs()).Database(bytes);
  return {
    raw,
    value: (sql) => raw.exec(sql)[0].values[0][0],
    execAsync: async (sql) => void raw.exec(sql),
    async prepareAsync(sql) {
      const statement = raw.prepare(sql);
      let failed = false;
      return {
        async executeAsync(params) {
          failed = true;
          statement.bind(params);
          const row = statement.step() ? statement.getAsObject() : null;
          failed = false;
          return { getFirstAsync: async () => row };
        },
        async finalizeAsync() {
          statement.free();
          if (failed) throw new Error('Error finalizing statement');
        },
      };
    },
  };
}

export async function sqliteRepository(bytes?) {
  const db = await openDatabase(bytes);
  const repository = await openSqliteRepository(db);
  return {
    ...repository,
    db,
    setFull: (full, table?) => db.raw.exec(full ? fillDiskSql(table) : FREE_DISK_SQL),
  };
}
