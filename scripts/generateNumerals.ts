import { readFileSync, writeFileSync } from "node:fs";

import opentype from "opentype.js";
import svgpath from "svgpath";

import {
  getMinuteAtNumeral,
  HOURS_PER_DIAL,
} from "../src/core/time/clockArithmetic";
import {
  FACE_RADII,
  getDialPoint,
  getMinuteAngle,
  type Point,
} from "../src/core/time/dialGeometry";

const FONT_PATH =
  "node_modules/@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf";
const OUTPUT_PATH = "src/generated/numeralOutlines.json";

/** Fractions of the face radius. */
const NUMERAL_RADIUS_RATIO = 0.715;
const NUMERAL_SIZE_RATIO = 0.22;

/** View box units. */
const MINUTE_NUMBER_RADIUS = 89;
const MINUTE_NUMBER_SIZE = 12;

const font = opentype.parse(new Uint8Array(readFileSync(FONT_PATH)).buffer);

function createCenteredOutline(
  text: string,
  center: Point,
  fontSize: number,
): string {
  const { x1, y1, x2, y2 } = font
    .getPath(text, 0, 0, fontSize)
    .getBoundingBox();
  return font
    .getPath(text, center.x - (x1 + x2) / 2, center.y - (y1 + y2) / 2, fontSize)
    .toPathData(2);
}

/** Returns one path with `getLabel(numeral)` at the angle of each numeral. */
function createLabelRing(
  radius: number,
  fontSize: number,
  getLabel: (numeral: number) => number,
): string {
  const labelOutlines = Array.from({ length: HOURS_PER_DIAL }, (_, index) => {
    const numeral = index + 1;
    const center = getDialPoint(
      getMinuteAngle(getMinuteAtNumeral(numeral)),
      radius,
    );
    return createCenteredOutline(String(getLabel(numeral)), center, fontSize);
  });
  // Every clock parses this path, and relative coordinates halve its length.
  return svgpath(labelOutlines.join("")).round(1).rel().round(1).toString();
}

function createHourNumerals(faceRadius: number): string {
  return createLabelRing(
    NUMERAL_RADIUS_RATIO * faceRadius,
    NUMERAL_SIZE_RATIO * faceRadius,
    (numeral) => numeral,
  );
}

const outlines = {
  hourNumerals: {
    full: createHourNumerals(FACE_RADII.full),
    inset: createHourNumerals(FACE_RADII.inset),
  },
  minuteNumbers: createLabelRing(
    MINUTE_NUMBER_RADIUS,
    MINUTE_NUMBER_SIZE,
    getMinuteAtNumeral,
  ),
};

writeFileSync(OUTPUT_PATH, `${JSON.stringify(outlines, null, 2)}\n`);
