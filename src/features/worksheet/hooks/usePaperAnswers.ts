import { useState } from "react";

import { isSameTime } from "../../../core/time/clockArithmetic";
import type { ClockTime } from "../../../models/ClockTime";
import { getCorrectTime, type Problem } from "../../../models/Problem";

interface PaperAnswers {
  /** Returns the correct time by default, and null for a blank. */
  getAnswer(problem: Problem): ClockTime | null;
  setAnswer(problem: Problem, answer: ClockTime | null): void;
  hasChanges: boolean;
}

export function usePaperAnswers(): PaperAnswers {
  // Holds only the answers that differ from the default, by problem id.
  const [overrides, setOverrides] = useState(
    new Map<string, ClockTime | null>(),
  );

  function getAnswer(problem: Problem): ClockTime | null {
    const override = overrides.get(problem.id);
    return override === undefined ? getCorrectTime(problem) : override;
  }

  function setAnswer(problem: Problem, answer: ClockTime | null): void {
    const nextOverrides = new Map(overrides);
    if (answer && isSameTime(answer, getCorrectTime(problem))) {
      nextOverrides.delete(problem.id);
    } else {
      nextOverrides.set(problem.id, answer);
    }
    setOverrides(nextOverrides);
  }

  return { getAnswer, setAnswer, hasChanges: overrides.size > 0 };
}
