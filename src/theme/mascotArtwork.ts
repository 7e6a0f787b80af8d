/** One SVG path. Strokes use round caps and joins. */
export interface MascotShape {
  path: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

export type MascotExpression = "neutral" | "happy";

export const MASCOT_VIEW_BOX_SIZE = 200;

export const MASCOT_COLORS = {
  backdrop: "#FFE9B5",
  cheek: "#FFD2BD",
  face: "#FFFFFF",
  hourEar: "#4C86F9",
  minuteEar: "#FF9548",
  outline: "#1E2447",
  tick: "#C9C2B2",
} as const;

const OUTLINE = { stroke: MASCOT_COLORS.outline, strokeWidth: 4.5 };

function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

const EYES: Record<MascotExpression, MascotShape> = {
  neutral: {
    path: createCirclePath(80, 127, 6) + createCirclePath(120, 127, 6),
    fill: MASCOT_COLORS.outline,
  },
  happy: { path: "M72 130Q80 118 88 130M112 130Q120 118 128 130", ...OUTLINE },
};

/** Returns the mascot's paths in paint order. The app icons use them too. */
export function getMascotShapes(expression: MascotExpression): MascotShape[] {
  return [
    {
      path: "M75 100L53 60A14 14 0 0 1 77.5 46.5L99.5 86.5Z",
      fill: MASCOT_COLORS.hourEar,
      ...OUTLINE,
    },
    {
      path: "M98.5 86L120 19.5A13.5 13.5 0 0 1 145.7 27.8L124.2 94.3Z",
      fill: MASCOT_COLORS.minuteEar,
      ...OUTLINE,
    },
    {
      path: createCirclePath(100, 134, 56),
      fill: MASCOT_COLORS.face,
      ...OUTLINE,
    },
    {
      path: "M100 85v7M100 176v7M51 134h7M142 134h7",
      stroke: MASCOT_COLORS.tick,
      strokeWidth: 3.5,
    },
    {
      path: createCirclePath(69, 148, 8) + createCirclePath(131, 148, 8),
      fill: MASCOT_COLORS.cheek,
    },
    EYES[expression],
    {
      path: "M94.5 139a5.5 4.2 0 1 0 11 0a5.5 4.2 0 1 0 -11 0Z",
      fill: MASCOT_COLORS.outline,
    },
    {
      path: "M100 142v6M88 151Q95 159 100 148Q105 159 112 151",
      stroke: MASCOT_COLORS.outline,
      strokeWidth: 3.5,
    },
  ];
}
