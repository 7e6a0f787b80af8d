import { screen, within } from "@testing-library/react-native";
import { PixelRatio, StyleSheet } from "react-native";

import { updateSettings } from "../../../src/core/storage/settingsRepository";
import { renderAppWithSet, restartApp } from "../../support/renderApp";
import {
  advanceTime,
  layOutCaptureTarget,
  queryCaptureTarget,
} from "../../support/systemEvents";
import {
  doubleTapButton,
  getButton,
  pressButtons,
  pressControl,
  SET_ROW_NAME,
} from "../../support/userActions";

const FAILURE_MESSAGE = "Could not create the image — try again.";

let database;
let imageExporter;

beforeEach(async () => {
  ({ database, imageExporter } = await renderAppWithSet({
    problems: ["2:40+80"],
  }));
});

async function openExport() {
  await pressButtons(SET_ROW_NAME, "Export page");
}

async function exportPage() {
  await openExport();
  await layOutCaptureTarget();
}

function getPageTexts() {
  return within(queryCaptureTarget()).getAllByText(/./, {
    includeHiddenElements: true,
  });
}

describe("page", () => {
  it("has the title, the level, the blanks and each duration", async () => {
    await exportPage();

    expect(imageExporter.capturedTexts.slice(0, 6)).toEqual([
      "What time will it be?",
      "Elapsed · Five minutes · 1 question",
      "Name",
      "Date",
      "1.",
      "1 h 20 min later",
    ]);
  });

  it.each([3, 2.625, 2])(
    "is white and 2480 × 3508 px at pixel ratio %d",
    async (pixelRatio) => {
      jest.spyOn(PixelRatio, "get").mockReturnValue(pixelRatio);

      await openExport();

      expect(queryCaptureTarget()).toHaveProp("collapsable", false);
      expect(queryCaptureTarget()).toHaveStyle({
        backgroundColor: "#FFFFFF",
        width: 2480 / pixelRatio,
        height: 3508 / pixelRatio,
      });
    },
  );

  it("ignores the system font scale", async () => {
    await openExport();

    expect(
      getPageTexts().filter((text) => text.props.allowFontScaling !== false),
    ).toEqual([]);
  });

  it("has dark text in the dark theme", async () => {
    updateSettings(database, { theme: "dark" });
    await restartApp(database);

    await openExport();

    const colors = getPageTexts().map(
      (text) => StyleSheet.flatten(text.props.style).color,
    );
    expect(new Set(colors)).toEqual(new Set(["#111111", "#4A4A4A"]));
  });

  it("is unmounted after the capture", async () => {
    await exportPage();

    expect(queryCaptureTarget()).toBeNull();
  });
});

describe("answer key switch", () => {
  it("removes the fold line and the answers", async () => {
    await exportPage();

    await pressControl("switch", "Answer key");
    await pressButtons("Share");
    await layOutCaptureTarget();

    expect(imageExporter.capturedTexts.join()).not.toMatch(/Fold here|4:00/);
  });

  it("is remembered across a restart", async () => {
    await exportPage();
    await pressControl("switch", "Answer key");

    await restartApp(database);
    await exportPage();

    expect(
      screen.getByRole("switch", { name: "Answer key" }),
    ).not.toBeChecked();
  });
});

describe("flow", () => {
  it("deletes earlier images at launch", () => {
    expect(imageExporter.deleteImages).toHaveBeenCalledTimes(1);
  });

  it("shows progress during the capture", async () => {
    await openExport();

    expect(getButton("Creating the image…")).toBeBusy();
  });

  it("exports once for a double tap on Share", async () => {
    await exportPage();
    imageExporter.shareImage.mockClear();

    await doubleTapButton("Share");
    await layOutCaptureTarget();
    await advanceTime(20_000);

    expect(imageExporter.shareImage).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });

  it("reports a failed capture", async () => {
    imageExporter.captureImage.mockRejectedValueOnce(new Error("ENOSPC"));

    await exportPage();

    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
  });

  it("reports a capture that exceeds the timeout", async () => {
    imageExporter.captureImage.mockReturnValueOnce(new Promise(() => {}));

    await exportPage();
    await advanceTime(15_000);

    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
  });

  it("shares the image on a retry", async () => {
    imageExporter.captureImage.mockRejectedValueOnce(new Error("ENOSPC"));
    await exportPage();

    await pressButtons("Try again");
    await layOutCaptureTarget();

    expect(imageExporter.shareImage).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });

  it("opens no share sheet after the user has left the screen", async () => {
    imageExporter.captureImage.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 5000)),
    );
    await exportPage();

    await pressButtons("Back");
    await advanceTime(5000);

    expect(imageExporter.shareImage).not.toHaveBeenCalled();
  });
});
