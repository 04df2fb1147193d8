// A real SQLITE_FULL on demand: the file may not grow, and touching the table needs it to.

export const fillDiskSql = (table = 'budgets') => `
  CREATE TABLE ballast (bytes BLOB);
  ${['INSERT', 'UPDATE', 'DELETE']
    .map(
      (event) =>
        `CREATE TRIGGER ballast${event} AFTER ${event} ON ${table} BEGIN INSERT INTO ballast VALUES (zeroblob(8000000)); END;`,
    )
    .join('\n')}
  PRAGMA max_page_count = 1;`;

export const FREE_DISK_SQL = `
  PRAGMA max_page_count = 1000000;
  DROP TRIGGER ballastINSERT; DROP TRIGGER ballastUPDATE; DROP TRIGGER ballastDELETE; DROP TABLE ballast;`;
