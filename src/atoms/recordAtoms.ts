import { atom } from "jotai";

import { abandonAttempt } from "../core/grading/attemptTransitions";
import { deleteAllAttempts } from "../core/storage/attemptRepository";
import {
  deleteAllSets,
  deleteSet,
  insertSet,
} from "../core/storage/setRepository";
import { updateSettings } from "../core/storage/settingsRepository";
import { getLevelId } from "../models/Level";
import type { SetWithProblems } from "../models/ProblemSet";
import { findInterruptedAttempt } from "./attemptQueries";
import { snackbarMessageAtom } from "./interfaceAtoms";
import {
  pendingAttemptsAtom,
  saveAttemptAtom,
  storageStateAtom,
  writeStorageAtom,
} from "./storageAtoms";

/** Stores `problemSet` and its level, and returns whether the write committed. */
export const saveSetAtom = atom(
  null,
  (_get, set, problemSet: SetWithProblems) =>
    set(writeStorageAtom, (database) => {
      insertSet(database, problemSet);
      updateSettings(database, { lastLevelUsed: getLevelId(problemSet) });
    }),
);

/** Marks the set's interrupted attempt, if any, as abandoned. */
export const abandonInterruptedAttemptAtom = atom(
  null,
  (get, set, setId: string) => {
    const attempt = findInterruptedAttempt(get(storageStateAtom), setId);
    if (attempt) {
      set(saveAttemptAtom, abandonAttempt(attempt));
    }
  },
);

export const deleteSetAtom = atom(null, (_get, set, setId: string) => {
  if (set(writeStorageAtom, (database) => deleteSet(database, setId))) {
    set(pendingAttemptsAtom, (attempts) =>
      attempts.filter((attempt) => attempt.setId !== setId),
    );
  }
});

export const clearRecordsAtom = atom(
  null,
  (_get, set, { includeSets }: { includeSets: boolean }) => {
    if (
      set(writeStorageAtom, includeSets ? deleteAllSets : deleteAllAttempts)
    ) {
      set(pendingAttemptsAtom, []);
      set(snackbarMessageAtom, "clearRecords.done");
    }
  },
);
