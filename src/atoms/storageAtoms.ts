import { atom } from "jotai";

import type { SqlDatabase } from "../core/platform/types";
import { upsertAttempt } from "../core/storage/attemptRepository";
import { runTransaction } from "../core/storage/runTransaction";
import type { AttemptWithResponses } from "../models/Attempt";
import { snackbarMessageAtom } from "./interfaceAtoms";
import { dependenciesAtom } from "./serviceAtoms";

type StorageWrite = (database: SqlDatabase) => void;

const storageRevisionAtom = atom(0);

/** The latest state of each attempt whose write failed, oldest first. */
export const pendingAttemptsAtom = atom<AttemptWithResponses[]>([]);

export interface StorageState {
  database: SqlDatabase;
  revision: number;
  pendingAttempts: AttemptWithResponses[];
}

/** Changes identity whenever a query could return a different result. */
export const storageStateAtom = atom<StorageState>((get) => ({
  database: get(dependenciesAtom).database,
  revision: get(storageRevisionAtom),
  pendingAttempts: get(pendingAttemptsAtom),
}));

export const invalidateQueriesAtom = atom(null, (_get, set) => {
  set(storageRevisionAtom, (revision) => revision + 1);
});

/** Runs `executeWrite` in a transaction and returns whether it committed. */
const commitWriteAtom = atom(null, (get, set, executeWrite: StorageWrite) => {
  const { database } = get(dependenciesAtom);
  try {
    runTransaction(database, () => executeWrite(database));
  } catch {
    return false;
  }
  set(invalidateQueriesAtom);
  return true;
});

/** Writes the pending attempts and returns whether none remains. */
export const flushPendingAttemptsAtom = atom(null, (get, set) => {
  for (const attempt of get(pendingAttemptsAtom)) {
    if (!set(commitWriteAtom, (database) => upsertAttempt(database, attempt))) {
      return false;
    }
    set(pendingAttemptsAtom, (attempts) => attempts.slice(1));
  }
  return true;
});

/** Stores `attempt`, or keeps it in `pendingAttemptsAtom` if the write fails. */
export const saveAttemptAtom = atom(
  null,
  (_get, set, attempt: AttemptWithResponses) => {
    set(pendingAttemptsAtom, (attempts) => [
      ...attempts.filter(({ id }) => id !== attempt.id),
      attempt,
    ]);
    set(flushPendingAttemptsAtom);
  },
);

/**
 * Retries the pending attempts, then runs `executeWrite` in a transaction.
 * Returns whether it committed, and shows the snackbar if it did not.
 */
export const writeStorageAtom = atom(
  null,
  (_get, set, executeWrite: StorageWrite) => {
    set(flushPendingAttemptsAtom);
    const isCommitted = set(commitWriteAtom, executeWrite);
    set(snackbarMessageAtom, isCommitted ? null : "storage.writeFailed");
    return isCommitted;
  },
);
