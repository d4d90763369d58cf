/** A phone's fonts are part of the app. */
export function fetchUnusedFonts(): void {}
