/** In Safari and on iPhones, expo-font leaves each font to be fetched at its first use, when the network may be gone. */
export function fetchUnusedFonts(): void {
  document.fonts.forEach((font) => void font.load().catch(() => {}));
}
