import { AccessibilityInfo } from 'react-native';

/** What the screen reader has been told. A move of focus can cut these off. */
export const said = (): string[] => jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();

/** What it has been told to say whatever else happens. */
export const saidInFull = (): string[] =>
  jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.flatMap(([text, { priority }]) => (priority === 'high' ? [text] : []));
