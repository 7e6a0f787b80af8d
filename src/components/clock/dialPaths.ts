import { isOnNumeral, MINUTES_PER_HOUR } from "../../core/time/clockArithmetic";
import {
  DIAL_CENTER,
  FACE_RADII,
  type FaceSize,
  getDialPoint,
  getHourHandAngle,
  getMinuteAngle,
} from "../../core/time/dialGeometry";
import numeralOutlines from "../../generated/numeralOutlines.json";

// Every factor of `faceRadius` in this file is a fraction of the face's radius.

interface DialPaths {
  minuteTicks: string;
  fiveMinuteTicks: string;
  numerals: string;
  numeralsAndPivot: string;
}

function formatPoint(angle: number, radius: number): string {
  const { x, y } = getDialPoint(angle, radius);
  return `${x} ${y}`;
}

/** Continues the current path clockwise, in two arcs of at most 180° each. */
function createArc(
  startAngle: number,
  endAngle: number,
  radius: number,
): string {
  return [(startAngle + endAngle) / 2, endAngle]
    .map((angle) => `A${radius} ${radius} 0 0 1 ${formatPoint(angle, radius)}`)
    .join("");
}

function createTicks(
  minutes: number[],
  innerRadius: number,
  outerRadius: number,
): string {
  return minutes
    .map(getMinuteAngle)
    .map(
      (angle) =>
        `M${formatPoint(angle, innerRadius)}L${formatPoint(angle, outerRadius)}`,
    )
    .join("");
}

function createDialPaths(faceSize: FaceSize): DialPaths {
  const faceRadius = FACE_RADII[faceSize];
  const minutes = Array.from(
    { length: MINUTES_PER_HOUR },
    (_, minute) => minute,
  );
  const tickEndRadius = 0.975 * faceRadius;
  const pivotRadius = 0.065 * faceRadius;
  const numerals = numeralOutlines.hourNumerals[faceSize];

  return {
    minuteTicks: createTicks(
      minutes.filter((minute) => !isOnNumeral(minute)),
      0.915 * faceRadius,
      tickEndRadius,
    ),
    fiveMinuteTicks: createTicks(
      minutes.filter(isOnNumeral),
      0.88 * faceRadius,
      tickEndRadius,
    ),
    numerals,
    numeralsAndPivot: `${numerals}M${formatPoint(0, pivotRadius)}${createArc(0, 360, pivotRadius)}Z`,
  };
}

/** The parts of the dial that do not depend on the time, computed once. */
export const DIAL_PATHS: Record<FaceSize, DialPaths> = {
  full: createDialPaths("full"),
  inset: createDialPaths("inset"),
};

/** Returns the sector that the hour hand crosses during `hour`. */
export function createHourSectorPath(hour: number, faceRadius: number): string {
  const startAngle = getHourHandAngle({ hour, minute: 0 });
  const endAngle = getHourHandAngle({ hour, minute: MINUTES_PER_HOUR });
  const radius = 0.982 * faceRadius;
  return `M${DIAL_CENTER} ${DIAL_CENTER}L${formatPoint(startAngle, radius)}${createArc(startAngle, endAngle, radius)}Z`;
}

/** Returns an arc over the ticks from 12 to `minute`, both included. */
export function createMinuteArcPath(
  minute: number,
  faceRadius: number,
): string {
  const startAngle = getMinuteAngle(-0.4);
  const endAngle = getMinuteAngle(minute + 0.4);
  const radius = 0.912 * faceRadius;
  return `M${formatPoint(startAngle, radius)}${createArc(startAngle, endAngle, radius)}`;
}
