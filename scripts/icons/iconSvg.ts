import {
  getMascotShapes,
  MASCOT_COLORS,
  MASCOT_VIEW_BOX_SIZE,
} from "../../src/theme/mascotArtwork";

const SIZE = MASCOT_VIEW_BOX_SIZE;
const CUTOUT_COLORS: string[] = [MASCOT_COLORS.outline, MASCOT_COLORS.tick];

function createSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIZE} ${SIZE}">${content}</svg>`;
}

/** `mascotScale` is the mascot's size as a fraction of the canvas. */
function createMascotGroup(
  mascotScale: number,
  mapColor: (color: string) => string = (color) => color,
): string {
  const offset = (SIZE * (1 - mascotScale)) / 2;
  const paths = getMascotShapes("neutral").map(
    ({ path, fill, stroke, strokeWidth = 0 }) =>
      `<path d="${path}" fill="${fill ? mapColor(fill) : "none"}"
        stroke="${stroke ? mapColor(stroke) : "none"}" stroke-width="${strokeWidth}"/>`,
  );
  return `<g transform="translate(${offset} ${offset}) scale(${mascotScale})"
    stroke-linecap="round" stroke-linejoin="round">${paths.join("")}</g>`;
}

export function createMascotSvg(mascotScale: number): string {
  return createSvg(createMascotGroup(mascotScale));
}

/** Android 7 applies no mask, so the icon draws its own shape and margin. */
export function createLegacyIconSvg(shape: "square" | "circle"): string {
  const cornerRadius = shape === "circle" ? "46%" : "18%";
  return createSvg(
    `<rect x="4%" y="4%" width="92%" height="92%" rx="${cornerRadius}"
      fill="${MASCOT_COLORS.backdrop}"/>${createMascotGroup(0.78)}`,
  );
}

/** Android tints these icons and reads only the alpha channel. */
export function createSilhouetteSvg(mascotScale: number): string {
  const mask = createMascotGroup(mascotScale, (color) =>
    CUTOUT_COLORS.includes(color) ? "black" : "white",
  );
  return createSvg(
    `<mask id="mascot">${mask}</mask>
    <rect width="100%" height="100%" fill="white" mask="url(#mascot)"/>`,
  );
}
