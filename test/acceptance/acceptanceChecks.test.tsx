import { screen } from "@testing-library/react-native";

import { FAKE_IMAGE_URL } from "../fakes/createFakeImageExporter";
import {
  renderApp,
  renderAppWithAnswers,
  renderAppWithSet,
} from "../support/renderApp";
import { advanceTime, layOutCaptureTarget } from "../support/systemEvents";
import { BEFORE_HOUR_PAIR, repeatPair } from "../support/testDatabase";
import {
  getButton,
  getThumbnailTimes,
  pressButtons,
  pressControl,
  SET_ROW_NAME,
  solveSet,
  submitAnswers,
} from "../support/userActions";

it("1: shows the empty state on a fresh install", async () => {
  await renderApp();

  expect(screen.getByText("No sets yet — make your first one")).toBeVisible();
  expect(screen.queryByRole("button", { name: SET_ROW_NAME })).toBeNull();
});

it("2: generates 10 distinct five-minute clocks", async () => {
  await renderApp();

  await pressButtons("New set");
  await pressControl("radio", "Five minutes");
  await pressButtons("Generate");

  const times = getThumbnailTimes();
  expect(times).toEqual(Array(10).fill(expect.stringMatching(/:\d[05]$/)));
  expect(new Set(times).size).toBe(10);
});

it.each([
  [3, "3:50", "4:50", "Hour misread", "five"],
  [4, "2:55", "3:55", "Just before the hour", "five"],
  [5, "4:15", "3:20", "Hands swapped", "five"],
  [6, "7:23", "7:24", "Miscount", "one"],
])(
  "%i: labels %s answered as %s with %s",
  async (_checkNumber, time, answer, cause, unit) => {
    await renderAppWithSet({ problems: [time], unit });

    await solveSet(answer);

    expect(
      getButton(
        `Question 1, Answered ${answer}, Correct ${time}, ${cause}, Wrong`,
      ),
    ).toBeVisible();
    expect(screen.getByText(cause)).toBeVisible();
  },
);

it("7: labels 2:40 + 30 min answered as 2:10 with Elapsed rollover", async () => {
  await renderAppWithSet({ problems: ["2:40+30"] });

  await solveSet("2:10");

  expect(screen.getByText("Elapsed rollover")).toBeVisible();
  expect(screen.getByText("3:10")).toBeVisible();
});

it("8: generates a set that targets the cause tapped on Mistakes", async () => {
  await renderAppWithAnswers(repeatPair(BEFORE_HOUR_PAIR, 3));

  await pressButtons("Mistakes", /^Just before the hour, 3,/, "Generate");

  const times = getThumbnailTimes();
  const targetedTimes = times.filter((time) => /:5\d$/.test(time));
  expect(targetedTimes.length / times.length).toBeGreaterThanOrEqual(0.7);
});

it("9: shares one image with every answer below the fold line", async () => {
  const { imageExporter } = await renderAppWithSet({
    problems: ["2:40+30", "11:45+45"],
  });

  await pressButtons(SET_ROW_NAME, "Export page");
  await layOutCaptureTarget();

  expect(imageExporter.shareImage.mock.calls).toEqual([[FAKE_IMAGE_URL]]);
  expect(imageExporter.capturedTexts.slice(-5)).toEqual([
    "Fold here to hide the answers",
    "1",
    "3:10",
    "2",
    "12:30",
  ]);
});

it("10: requests and shows no ad on the child's screens", async () => {
  const { adSlots } = await renderAppWithSet(
    { problems: ["1:00", "2:00"] },
    { adMode: "shown" },
  );
  await pressButtons(SET_ROW_NAME);
  adSlots.showBanner.mockClear();

  await pressButtons("Hand over");
  await submitAnswers("1:00", "2:00");
  await advanceTime(10_000);

  expect(adSlots.showBanner).not.toHaveBeenCalled();
  expect(adSlots.showInterstitial).not.toHaveBeenCalled();
  expect(
    screen.queryByText("Sample banner ad", { includeHiddenElements: true }),
  ).toBeNull();
});

it("11: reverts the reminder switch after a denial and keeps working", async () => {
  const { reminderScheduler } = await renderApp();
  reminderScheduler.permission = "denied";

  await pressButtons("Settings");
  await pressControl("switch", "Daily reminder");
  expect(
    screen.getByRole("switch", { name: "Daily reminder" }),
  ).not.toBeChecked();

  await pressButtons("Back", "New set", "Generate", "Hand over");
  await submitAnswers("1:00");
  expect(screen.getByText("Question 2 of 10")).toBeVisible();
});

it("12: removes scores and mistakes when records are cleared", async () => {
  await renderAppWithAnswers([BEFORE_HOUR_PAIR]);

  await pressButtons("Settings", /^Clear all records/, "Clear", "Back");
  expect(
    getButton("Reading · Five minutes, Today · 1 question, New"),
  ).toBeVisible();

  await pressButtons("Mistakes");
  expect(screen.getByText("No mistakes recorded yet.")).toBeVisible();
});
