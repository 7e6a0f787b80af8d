import { findAttempt, listAttempts } from "../core/storage/attemptRepository";
import type { Attempt, AttemptWithResponses } from "../models/Attempt";
import type { StorageState } from "./storageAtoms";

// A pending attempt is newer than its stored rows, so it takes precedence.

export function findCurrentAttempt(
  { database, pendingAttempts }: StorageState,
  attemptId: string,
): AttemptWithResponses | null {
  return (
    pendingAttempts.find(({ id }) => id === attemptId) ??
    findAttempt(database, attemptId)
  );
}

export interface AttemptListEntry extends Attempt {
  isPending: boolean;
}

/** Returns the set's attempts, newest first. */
export function listCurrentAttempts(
  { database, pendingAttempts }: StorageState,
  setId: string,
): AttemptListEntry[] {
  const pendingEntries = pendingAttempts
    .filter((attempt) => attempt.setId === setId)
    .map((attempt) => ({ ...attempt, isPending: true }))
    .reverse();
  const storedEntries = listAttempts(database, setId)
    .filter((attempt) => !pendingEntries.some(({ id }) => id === attempt.id))
    .map((attempt) => ({ ...attempt, isPending: false }));
  return [...pendingEntries, ...storedEntries];
}

/** Returns the set's attempt with status "inProgress"; it has at most one. */
export function findInterruptedAttempt(
  storage: StorageState,
  setId: string,
): AttemptWithResponses | null {
  const entry = listCurrentAttempts(storage, setId).find(
    ({ status }) => status === "inProgress",
  );
  return entry ? findCurrentAttempt(storage, entry.id) : null;
}
