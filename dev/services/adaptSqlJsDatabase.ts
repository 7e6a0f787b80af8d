import type { Database } from "sql.js";

import type { SqlDatabase, SqlValue } from "../../src/core/platform/types";

export function adaptSqlJsDatabase(connection: Database): SqlDatabase {
  return {
    executeSql<Row>(statement: string, parameters: SqlValue[] = []): Row[] {
      const preparedStatement = connection.prepare(statement, parameters);
      try {
        const rows: Row[] = [];
        while (preparedStatement.step()) {
          rows.push(preparedStatement.getAsObject() as Row);
        }
        return rows;
      } finally {
        preparedStatement.free();
      }
    },
  };
}
