import { insertSampleHistory } from "../../dev/sampleData/insertSampleHistory";
import {
  insertSampleAttempt,
  insertSampleSet,
  parseTime,
  type SampleSetOptions,
} from "../../dev/sampleData/sampleRecords";
import type { Attempt } from "../../src/models/Attempt";
import type { DatabaseFixture } from "./previewPage";

export function createSetFixture(
  options: SampleSetOptions,
  answers: string[] = [],
  status?: Attempt["status"],
): DatabaseFixture {
  return (database) => {
    const problemSet = insertSampleSet(database, options);
    if (answers.length > 0) {
      insertSampleAttempt(database, problemSet, answers.map(parseTime), {
        status,
      });
    }
  };
}

const TIMES = [
  "2:55",
  "8:25",
  "4:15",
  "6:55",
  "11:10",
  "4:45",
  "9:20",
  "1:00",
  "7:30",
  "12:05",
];
const MIXED_ANSWERS = ["3:55", "8:25", "3:20", "7:55", ...TIMES.slice(4)];

export const FIXTURES = {
  history: (database) => insertSampleHistory(database, new Date()),
  unsolved: createSetFixture({ problems: TIMES }),
  oneQuestion: createSetFixture({ problems: ["1:00"], unit: "hour" }),
  minuteNumbers: createSetFixture({
    problems: ["4:50", ...TIMES.slice(1)],
    showMinuteNumbers: true,
  }),
  thirtyElapsed: createSetFixture({
    kind: "elapsed",
    unit: "one",
    count: 30,
    targetCause: "elapsedRollover",
  }),
  longPrompt: createSetFixture({
    problems: ["7:23+148", "2:40+25"],
    unit: "one",
  }),
  mixed: createSetFixture({ problems: TIMES }, MIXED_ANSWERS),
  allRight: createSetFixture({ problems: TIMES }, TIMES),
  allWrong: createSetFixture(
    { problems: ["10:40+145", "2:40+30", "4:10+25"] },
    ["12:05", "2:10", "3:45"],
  ),
  abandoned: createSetFixture(
    { problems: TIMES },
    MIXED_ANSWERS.slice(0, 2),
    "abandoned",
  ),
  interrupted: createSetFixture({ problems: TIMES }, MIXED_ANSWERS.slice(0, 2)),
  miscount: createSetFixture({ problems: ["7:23"], unit: "one" }, ["7:24"]),
  numeralAsMinutes: createSetFixture({ problems: ["3:10"], unit: "one" }, [
    "3:02",
  ]),
} satisfies Record<string, DatabaseFixture>;
