/** On a phone, a keyboard presses a link as it does any control. */
export const linkKeys = (_follow: () => void): object => ({});
