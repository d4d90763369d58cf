const USUAL_ROOT_PX = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_PX;

/** The browser's font-size setting, which does not reach sizes given in pixels. */
export function useSystemTextScale(): number {
  return scale;
}
