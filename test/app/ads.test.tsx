import { screen } from "@testing-library/react-native";

import { renderApp, renderAppWithSet } from "../support/renderApp";
import {
  advanceTime,
  layOutCaptureTarget,
  queryCaptureTarget,
} from "../support/systemEvents";
import { BEFORE_HOUR_PAIR, insertAnswers } from "../support/testDatabase";
import { getButton, pressButtons, SET_ROW_NAME } from "../support/userActions";

it.each([
  ["Home", []],
  ["NewSet", ["New set"]],
  ["SetPreview", [SET_ROW_NAME]],
  ["Results", [SET_ROW_NAME, /^Today/]],
  ["Explanation", [SET_ROW_NAME, /^Today/, /^Question 1/]],
  ["Export", [SET_ROW_NAME, "Export page"]],
  ["PaperAnswers", [SET_ROW_NAME, "Enter paper answers"]],
  ["Mistakes", ["Mistakes"]],
  ["Settings", ["Settings"]],
  ["About", ["Settings", /^About/]],
])("shows the banner on %s", async (routeName, buttonNames) => {
  const { adSlots } = await renderApp({
    adMode: "shown",
    insertRecords: (database) => insertAnswers(database, [BEFORE_HOUR_PAIR]),
  });

  await pressButtons(...buttonNames);

  expect(adSlots.showBanner).toHaveBeenLastCalledWith(routeName);
  expect(screen.getByText("Sample banner ad")).toBeVisible();
});

it("presents one interstitial on Generate", async () => {
  const { adSlots } = await renderApp({ adMode: "shown" });

  await pressButtons("New set", "Generate");

  expect(adSlots.presentInterstitial).toHaveBeenCalledTimes(1);
});

it("opens Set preview immediately if the interstitial fails", async () => {
  await renderApp({ adMode: "failed" });

  await pressButtons("New set", "Generate");

  expect(getButton("Hand over")).toBeVisible();
});

it("opens Set preview 3 s after Generate if the interstitial is slow", async () => {
  await renderApp({ adMode: "slow" });
  await pressButtons("New set", "Generate");

  await advanceTime(2499);
  expect(getButton("Generate")).toBeBusy();

  await advanceTime(1);
  expect(getButton("Hand over")).toBeVisible();
});

it("never presents a slow interstitial over Solving", async () => {
  const { adSlots } = await renderApp({ adMode: "slow" });
  await pressButtons("New set", "Generate");
  await advanceTime(2500);
  await advanceTime(500);

  await pressButtons("Hand over");
  await advanceTime(10_000);

  expect(screen.getByText("Question 1 of 10")).toBeVisible();
  expect(adSlots.presentInterstitial).not.toHaveBeenCalled();
});

it("aborts the request as soon as the user leaves New set", async () => {
  const { adSlots } = await renderApp({ adMode: "slow" });

  await pressButtons("New set", "Generate", "Back");

  const [signal] = adSlots.showInterstitial.mock.lastCall;
  expect(signal.aborted).toBe(true);
});

it("delays the export by at most 3 s for a slow interstitial", async () => {
  const { imageExporter } = await renderAppWithSet(
    { count: 1 },
    { adMode: "slow" },
  );
  await pressButtons(SET_ROW_NAME, "Export page");
  expect(queryCaptureTarget()).toBeNull();

  await advanceTime(2500);
  await layOutCaptureTarget();

  expect(imageExporter.shareImage).toHaveBeenCalledTimes(1);
});
