export const HOUR_HEIGHT = 104;
export const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
export const GUTTER_WIDTH = 52;
export const MIN_COLUMN_WIDTH = 148;
/** Text inside the grid cannot push its block open, so it grows less than other text. */
export const GRID_FONT_SCALE = 1.25;
