import { resolveSetOptions } from "../../../src/core/generation/resolveSetOptions";

const OPTIONS = {
  kind: "elapsed",
  unit: "hour",
  count: 10,
  showMinuteNumbers: false,
  targetCause: null,
};

it.each([
  ["handsSwapped", "reading", "five"],
  ["hourOffByOne", "reading", "half"],
  ["beforeHour", "reading", "five"],
  ["fivesMiscount", "reading", "one"],
  ["elapsedRollover", "elapsed", "half"],
])(
  "resolves target %s at unit hour to kind %s and unit %s",
  (targetCause, kind, unit) => {
    expect(resolveSetOptions({ ...OPTIONS, targetCause })).toEqual({
      ...OPTIONS,
      targetCause,
      kind,
      unit,
    });
  },
);

it("keeps a unit that is finer than the target requires", () => {
  expect(
    resolveSetOptions({ ...OPTIONS, unit: "one", targetCause: "hourOffByOne" })
      .unit,
  ).toBe("one");
});

it.each([null, "other"])(
  "resolves target %s to an untargeted set",
  (targetCause) => {
    expect(resolveSetOptions({ ...OPTIONS, targetCause })).toEqual(OPTIONS);
  },
);
