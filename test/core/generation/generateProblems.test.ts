import fc from "fast-check";

import { generateProblems } from "../../../src/core/generation/generateProblems";
import { resolveSetOptions } from "../../../src/core/generation/resolveSetOptions";

const UNIT_MINUTES = { hour: 60, half: 30, five: 5, one: 1 };

const TARGET_PREDICATES = {
  handsSwapped: ({ shownHour, shownMinute }) =>
    shownMinute > 0 &&
    shownMinute % 5 === 0 &&
    shownMinute !== (shownHour % 12) * 5,
  hourOffByOne: ({ shownMinute }) => shownMinute >= 30 && shownMinute <= 55,
  beforeHour: ({ shownMinute }) => shownMinute >= 50,
  fivesMiscount: ({ shownMinute }) => shownMinute % 5 !== 0,
  elapsedRollover: ({ shownMinute, elapsedMinutes }) =>
    shownMinute + elapsedMinutes >= 60,
};

const OPTIONS = {
  kind: "reading",
  unit: "hour",
  count: 30,
  showMinuteNumbers: false,
  targetCause: null,
};

/** Calls `assertSet` with generated sets; `fixedOptions` restricts the arbitrary options. */
function checkGeneratedSets(fixedOptions, assertSet) {
  const optionsArbitrary = fc
    .record({
      kind: fc.constantFrom("reading", "elapsed"),
      unit: fc.constantFrom(...Object.keys(UNIT_MINUTES)),
      count: fc.integer({ min: 1, max: 30 }),
      targetCause: fc.constantFrom(
        null,
        null,
        ...Object.keys(TARGET_PREDICATES),
      ),
    })
    .map((options) =>
      resolveSetOptions({ ...OPTIONS, ...options, ...fixedOptions }),
    );

  fc.assert(
    fc.property(optionsArbitrary, fc.nat(), (options, seed) =>
      assertSet(generateProblems(options, seed), options, seed),
    ),
    { numRuns: 200, seed: 1 },
  );
}

function listTimes(problems) {
  return problems.map(
    ({ shownHour, shownMinute }) => `${shownHour}:${shownMinute}`,
  );
}

it("generates count problems", () => {
  checkGeneratedSets({}, (problems, { count }) => {
    expect(problems).toHaveLength(count);
  });
});

it("generates equal problems for an equal seed", () => {
  checkGeneratedSets({}, (problems, options, seed) => {
    expect(generateProblems(options, seed)).toEqual(problems);
  });
});

it("starts with every hour across consecutive seeds", () => {
  const firstHours = Array.from(
    { length: 100 },
    (_, seed) => generateProblems(OPTIONS, seed)[0].shownHour,
  );

  expect(new Set(firstHours)).toEqual(
    new Set([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]),
  );
});

it("shows only minutes that are multiples of the unit", () => {
  checkGeneratedSets({}, (problems, { unit }) => {
    expect(
      problems.filter(
        ({ shownMinute }) => shownMinute % UNIT_MINUTES[unit] !== 0,
      ),
    ).toEqual([]);
  });
});

it("computes each answer from the shown time and the duration", () => {
  checkGeneratedSets({}, (problems) => {
    for (const problem of problems) {
      const totalMinutes =
        problem.shownHour * 60 +
        problem.shownMinute +
        (problem.elapsedMinutes ?? 0);
      expect(problem.answerHour).toBe(
        ((Math.floor(totalMinutes / 60) - 1) % 12) + 1,
      );
      expect(problem.answerMinute).toBe(totalMinutes % 60);
    }
  });
});

it.each([
  { targetCause: null },
  { targetCause: "elapsedRollover", unit: "half" },
])("repeats no time while an unused one exists, for %j", (fixedOptions) => {
  checkGeneratedSets(fixedOptions, (problems, { unit }) => {
    const leadingTimes = listTimes(problems).slice(0, 720 / UNIT_MINUTES[unit]);
    expect(new Set(leadingTimes).size).toBe(leadingTimes.length);
  });
});

it.each([{}, { unit: "hour", count: 30 }])(
  "never shows one time in two adjacent problems, for %j",
  (fixedOptions) => {
    checkGeneratedSets(fixedOptions, (problems) => {
      const times = listTimes(problems);
      expect(times.filter((time, index) => time === times[index - 1])).toEqual(
        [],
      );
    });
  },
);

it("spreads 30 problems evenly over the 12 times of the hour unit", () => {
  checkGeneratedSets(
    { unit: "hour", count: 30, targetCause: null },
    (problems) => {
      const times = listTimes(problems);
      const useCounts = times.map(
        (time) => times.filter((other) => other === time).length,
      );
      expect(new Set(useCounts)).toEqual(new Set([2, 3]));
    },
  );
});

it.each(Object.keys(TARGET_PREDICATES))(
  "matches target %s in 70% of the problems, rounded up, at every count and unit",
  (targetCause) => {
    for (const unit of Object.keys(UNIT_MINUTES)) {
      for (let count = 1; count <= 30; count++) {
        const problems = generateProblems(
          resolveSetOptions({ ...OPTIONS, unit, count, targetCause }),
          count,
        );
        expect(problems.filter(TARGET_PREDICATES[targetCause])).toHaveLength(
          Math.ceil((7 * count) / 10),
        );
      }
    }
  },
);

it("puts the problems that do not match the target at any index", () => {
  const options = {
    ...OPTIONS,
    unit: "five",
    count: 4,
    targetCause: "beforeHour",
  };

  const indices = Array.from({ length: 40 }, (_, seed) =>
    generateProblems(options, seed).findIndex(
      ({ shownMinute }) => shownMinute < 50,
    ),
  );

  expect(new Set(indices)).toEqual(new Set([0, 1, 2, 3]));
});

describe("durations", () => {
  it("are null for reading problems", () => {
    checkGeneratedSets({ kind: "reading", targetCause: null }, (problems) => {
      expect(
        problems.filter(({ elapsedMinutes }) => elapsedMinutes !== null),
      ).toEqual([]);
    });
  });

  it("are multiples of the unit from 5 to 180", () => {
    checkGeneratedSets(
      { kind: "elapsed", targetCause: null },
      (problems, { unit }) => {
        for (const { elapsedMinutes } of problems) {
          expect(elapsedMinutes % UNIT_MINUTES[unit]).toBe(0);
          expect(elapsedMinutes).toBeGreaterThanOrEqual(5);
          expect(elapsedMinutes).toBeLessThanOrEqual(180);
        }
      },
    );
  });

  it.each([
    { unit: "five", targetCause: null },
    { unit: "one", targetCause: "elapsedRollover" },
  ])("are at most 60 in three of four problems, for %j", (fixedOptions) => {
    checkGeneratedSets(
      { kind: "elapsed", count: 20, ...fixedOptions },
      (problems) => {
        expect(
          problems.filter(({ elapsedMinutes }) => elapsedMinutes <= 60),
        ).toHaveLength(15);
      },
    );
  });

  it.each([null, "elapsedRollover"])(
    "differ between problems with the same time, for target %s",
    (targetCause) => {
      checkGeneratedSets(
        { kind: "elapsed", unit: "hour", count: 30, targetCause },
        (problems) => {
          expect(
            new Set(problems.map((problem) => JSON.stringify(problem))).size,
          ).toBe(30);
        },
      );
    },
  );
});

it.each([0, 31, 1.5, NaN])("rejects count %d", (count) => {
  expect(() => generateProblems({ ...OPTIONS, count }, 1)).toThrow(
    new RangeError(`count must be an integer from 1 to 30, received ${count}`),
  );
});

it("rejects a target that the unit cannot express", () => {
  expect(() =>
    generateProblems({ ...OPTIONS, targetCause: "beforeHour" }, 1),
  ).toThrow("options must come from resolveSetOptions");
});
