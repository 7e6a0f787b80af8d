/** A rectangle on the page. Every length in this directory is in millimetres. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TextBox extends Box {
  fontSize: number;
}

/** A4. */
export const PAGE_SIZE = { width: 210, height: 297 } as const;

/** A4 at 300 dpi. */
export const PAGE_PIXEL_SIZE = { width: 2480, height: 3508 } as const;

const MARGIN = 10;
const HEADER_HEIGHT = 20;
const FOLD_LINE_HEIGHT = 4;
const ANSWER_KEY_HEIGHT = 9;
const GRID_GAP = 3;

function createFullWidthBox(y: number, height: number): Box {
  return { x: MARGIN, y, width: PAGE_SIZE.width - 2 * MARGIN, height };
}

export const HEADER_BOX = createFullWidthBox(MARGIN, HEADER_HEIGHT);

export const ANSWER_KEY_BOX = createFullWidthBox(
  PAGE_SIZE.height - MARGIN - ANSWER_KEY_HEIGHT,
  ANSWER_KEY_HEIGHT,
);

export const FOLD_LINE_BOX = createFullWidthBox(
  ANSWER_KEY_BOX.y - FOLD_LINE_HEIGHT,
  FOLD_LINE_HEIGHT,
);

const GRID_TOP = MARGIN + HEADER_HEIGHT + GRID_GAP;

export const GRID_BOX = createFullWidthBox(
  GRID_TOP,
  FOLD_LINE_BOX.y - GRID_GAP - GRID_TOP,
);
