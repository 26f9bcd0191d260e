export const SERVER_ADDRESS: string = window.location.origin;

/** A browser's font size setting does not reach text that is sized in points. */
export const MANUAL_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
