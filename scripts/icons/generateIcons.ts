import { mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";

import sharp, { type Sharp } from "sharp";

import { MASCOT_COLORS } from "../../src/theme/mascotArtwork";
import {
  createBackgroundDrawable,
  createForegroundDrawable,
} from "./androidDrawables";
import {
  createLegacyIconSvg,
  createMascotSvg,
  createSilhouetteSvg,
} from "./iconSvg";

const ANDROID_DIRECTORY = "android/app/src/main/res";
const IOS_DIRECTORY = "ios/Tocki/Images.xcassets";

/** Launcher masks preserve only the central 66 dp of a 108 dp adaptive icon. */
const ADAPTIVE_ICON_SCALE = 0.56;
const STORE_ICON_SCALE = 0.84;
const LAUNCH_IMAGE_SIZE_POINTS = 170;

const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const ANDROID_BITMAPS = [
  {
    resourceType: "mipmap",
    name: "ic_launcher",
    sizeDp: 48,
    svg: createLegacyIconSvg("square"),
  },
  {
    resourceType: "mipmap",
    name: "ic_launcher_round",
    sizeDp: 48,
    svg: createLegacyIconSvg("circle"),
  },
  {
    resourceType: "mipmap",
    name: "ic_launcher_monochrome",
    sizeDp: 108,
    svg: createSilhouetteSvg(ADAPTIVE_ICON_SCALE),
  },
  {
    resourceType: "drawable",
    name: "ic_notification",
    sizeDp: 24,
    svg: createSilhouetteSvg(1),
  },
];

function rasterizeSvg(svg: string, sizePixels: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePixels, sizePixels);
}

/** App Store Connect rejects an icon with an alpha channel. */
function rasterizeStoreIcon(sizePixels: number): Sharp {
  return rasterizeSvg(createMascotSvg(STORE_ICON_SCALE), sizePixels).flatten({
    background: MASCOT_COLORS.backdrop,
  });
}

async function writePng(filePath: string, image: Sharp): Promise<void> {
  mkdirSync(dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

async function generateAndroidIcons(): Promise<void> {
  writeFileSync(
    `${ANDROID_DIRECTORY}/drawable/ic_launcher_background.xml`,
    createBackgroundDrawable(),
  );
  writeFileSync(
    `${ANDROID_DIRECTORY}/drawable/ic_launcher_foreground.xml`,
    createForegroundDrawable(ADAPTIVE_ICON_SCALE),
  );
  for (const { resourceType, name, sizeDp, svg } of ANDROID_BITMAPS) {
    for (const [density, pixelRatio] of Object.entries(ANDROID_DENSITIES)) {
      await writePng(
        `${ANDROID_DIRECTORY}/${resourceType}-${density}/${name}.png`,
        rasterizeSvg(svg, sizeDp * pixelRatio),
      );
    }
  }
  await writePng(
    "android/play-store-icon.png",
    rasterizeStoreIcon(512).ensureAlpha(),
  );
}

async function generateIosIcons(): Promise<void> {
  await writePng(
    `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    rasterizeStoreIcon(1024),
  );
  for (const pixelRatio of [2, 3]) {
    await writePng(
      `${IOS_DIRECTORY}/LaunchMascot.imageset/LaunchMascot@${pixelRatio}x.png`,
      rasterizeSvg(createMascotSvg(1), LAUNCH_IMAGE_SIZE_POINTS * pixelRatio),
    );
  }
}

generateAndroidIcons().then(generateIosIcons);
