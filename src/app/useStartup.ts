import { useCallback, useEffect, useRef, useState } from "react";

import { type AppStore, createAppStore } from "../atoms/serviceAtoms";
import type { AppServices, SqlDatabase } from "../core/platform/types";
import {
  initializeDatabase,
  SchemaVersionError,
} from "../core/storage/initializeDatabase";

type StartupState =
  | { status: "pending" }
  | { status: "failed"; failure: "database" | "schemaVersion" }
  | { status: "ready"; store: AppStore };

/** Opens and migrates the database. Returns the state and a retry function. */
export function useStartup(services: AppServices): [StartupState, () => void] {
  const [state, setState] = useState<StartupState>({ status: "pending" });
  // A retry after a failed migration reuses the open connection.
  const databaseRef = useRef<SqlDatabase>(null);

  const runStartup = useCallback(async () => {
    try {
      databaseRef.current ??= await services.openDatabase();
      const database = databaseRef.current;
      initializeDatabase(database);
      setState({
        status: "ready",
        store: createAppStore({ services, database }),
      });
    } catch (error) {
      const failure =
        error instanceof SchemaVersionError ? "schemaVersion" : "database";
      setState({ status: "failed", failure });
    }
  }, [services]);

  useEffect(() => {
    runStartup();
  }, [runStartup]);

  return [state, runStartup];
}
