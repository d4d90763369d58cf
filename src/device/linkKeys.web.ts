/** Props for a link. react-native-web leaves its Enter key to the browser, which follows only real anchors. */
export const linkKeys = (follow: () => void): object => ({
  onKeyDown: ({ key, repeat }: KeyboardEvent) => key === 'Enter' && !repeat && follow(),
});
