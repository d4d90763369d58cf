/** Sizes are in pixels here, which a browser's font-size setting does not touch, so the app applies it itself. */
export const SYSTEM_ENLARGES_TEXT: boolean = false;

const USUAL_ROOT_PX = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_PX;

export function useSystemTextScale(): number {
  return scale;
}
