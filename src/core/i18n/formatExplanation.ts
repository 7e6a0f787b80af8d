import type { TFunction } from "i18next";

import type { ClockTime } from "../../models/ClockTime";
import type { MistakeCause } from "../../models/MistakeCause";
import {
  getCorrectTime,
  getShownTime,
  type ProblemContent,
} from "../../models/Problem";
import {
  listSolutionSteps,
  type SolutionStep,
} from "../explanation/listSolutionSteps";
import {
  type MistakePattern,
  recognizePattern,
} from "../explanation/recognizePattern";
import { formatTwoDigits } from "../time/formatClockTime";
import { formatDuration } from "./textFormats";

/** `summary` and `steps` may contain <hour> and <minute> tags. */
interface ExplanationText {
  /** The pattern that selected the wording. */
  pattern: MistakePattern;
  title: string;
  summary: string;
  steps: string[];
  question: string;
}

function formatSentenceTime(t: TFunction, { hour, minute }: ClockTime): string {
  return minute === 0
    ? t("time.fullHour", { hour })
    : t("time.hourAndMinute", {
        hour,
        minute,
        paddedMinute: formatTwoDigits(minute),
      });
}

function formatStep(t: TFunction, step: SolutionStep): string {
  return "time" in step
    ? t(`explanation.steps.${step.type}`, {
        time: formatSentenceTime(t, step.time),
      })
    : t(`explanation.steps.${step.type}`, step);
}

export function formatExplanation(
  t: TFunction,
  problem: ProblemContent,
  answer: ClockTime,
  cause: MistakeCause,
): ExplanationText {
  const pattern = recognizePattern(problem, answer, cause);
  const values = {
    start: formatSentenceTime(t, getShownTime(problem)),
    duration: formatDuration(t, problem.elapsedMinutes ?? 0, "long"),
    correct: formatSentenceTime(t, getCorrectTime(problem)),
    hour: problem.answerHour,
    minute: problem.answerMinute,
    minutes: formatDuration(t, problem.answerMinute, "long"),
    given: formatSentenceTime(t, answer),
    givenHour: answer.hour,
    givenMinute: answer.minute,
    givenMinutes: formatDuration(t, answer.minute, "long"),
  };
  return {
    pattern,
    title: t(`explanation.patterns.${pattern}.title`, {
      cause: t(`causes.${cause}`),
    }),
    summary: t(`explanation.patterns.${pattern}.summary`, values),
    steps: listSolutionSteps(problem).map((step) => formatStep(t, step)),
    question: t(`explanation.patterns.${pattern}.question`, values),
  };
}
