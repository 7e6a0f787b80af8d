import {
  StackActions,
  useFocusEffect,
  useNavigation,
} from "@react-navigation/native";
import { useCallback, useMemo } from "react";

import { findCurrentAttempt } from "../atoms/attemptQueries";
import { findSet } from "../core/storage/setRepository";
import type { AttemptWithResponses } from "../models/Attempt";
import type { SetWithProblems } from "../models/ProblemSet";
import { useStorage } from "./useStorage";

function useHomeRedirect(isRecordMissing: boolean): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      // A screen can lack two records; only the first redirect finds it focused.
      if (isRecordMissing && navigation.isFocused()) {
        navigation.dispatch(StackActions.popToTop());
      }
    }, [isRecordMissing, navigation]),
  );
}

/** Returns null and navigates to Home if the set was deleted. */
export function useRequiredSet(setId: string): SetWithProblems | null {
  const storage = useStorage();
  const problemSet = useMemo(
    () => findSet(storage.database, setId),
    [storage, setId],
  );
  useHomeRedirect(problemSet === null);
  return problemSet;
}

/** Returns null and navigates to Home if the attempt was deleted. */
export function useRequiredAttempt(
  attemptId: string,
): AttemptWithResponses | null {
  const storage = useStorage();
  const attempt = useMemo(
    () => findCurrentAttempt(storage, attemptId),
    [storage, attemptId],
  );
  useHomeRedirect(attempt === null);
  return attempt;
}
