import { existsSync } from "node:fs";

import { darkPalette, lightPalette } from "../../src/theme/palettes";
import {
  MAIN_ACTIVITY_PATH,
  readResourceValue,
  readStyleItem,
} from "./support/androidProject";
import { ASSET_CATALOG_DIRECTORY } from "./support/iosProject";
import {
  findElements,
  getAttributeValues,
  readJson,
  readText,
  readXml,
} from "./support/projectFiles";

describe("Android", () => {
  it.each([
    { directory: "values", palette: lightPalette },
    { directory: "values-night", palette: darkPalette },
  ])(
    "defines the palette's background in $directory",
    ({ directory, palette }) => {
      expect(
        readResourceValue(`${directory}/colors.xml`, "app_background"),
      ).toBe(palette.background);
    },
  );

  it.each([
    ["LaunchTheme", "windowSplashScreenBackground"],
    ["AppTheme", "android:windowBackground"],
  ])("uses app_background in %s", (styleName, itemName) => {
    expect(readStyleItem(styleName, itemName)).toBe("@color/app_background");
  });

  it("replaces LaunchTheme before AppCompat reads the theme", () => {
    expect(readText(MAIN_ACTIVITY_PATH)).toMatch(
      /installSplashScreen\(\).*super\.onCreate\(/s,
    );
  });
});

describe("iOS", () => {
  const [launchView] = findElements(
    readXml("ios/Tocki/LaunchScreen.storyboard"),
    "view",
  );

  it.each([
    { appearance: "light", palette: lightPalette },
    { appearance: "dark", palette: darkPalette },
  ])(
    "defines the $appearance palette's background",
    ({ appearance, palette }) => {
      const { colors } = readJson(
        `${ASSET_CATALOG_DIRECTORY}/AppBackground.colorset/Contents.json`,
      );
      const { color } = colors.find(
        (entry) => (entry.appearances?.[0].value ?? "light") === appearance,
      );
      const { red, green, blue } = color.components;

      expect(`#${red}${green}${blue}`.replaceAll("0x", "")).toBe(
        palette.background,
      );
    },
  );

  it("uses AppBackground in the launch storyboard", () => {
    expect(getAttributeValues(launchView, "color", "name")).toEqual([
      "AppBackground",
    ]);
  });

  it("uses AppBackground in the root view", () => {
    expect(readText("ios/Tocki/AppDelegate.swift")).toContain(
      'rootView.backgroundColor = UIColor(named: "AppBackground")',
    );
  });

  it("references a launch image that exists", () => {
    const [imageName] = getAttributeValues(launchView, "imageView", "image");

    expect(existsSync(`${ASSET_CATALOG_DIRECTORY}/${imageName}.imageset`)).toBe(
      true,
    );
  });
});
