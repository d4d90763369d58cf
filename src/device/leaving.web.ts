export function onDismissKey(dismiss: () => void): () => void {
  const onKey = (event: KeyboardEvent): void => void (event.key === 'Escape' && dismiss());
  window.addEventListener('keydown', onKey);
  return () => window.removeEventListener('keydown', onKey);
}

/** Has the browser ask before Back, a reload or closing the tab, until the returned function is called. */
export function confirmPageExit(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
