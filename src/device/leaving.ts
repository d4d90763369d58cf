import { BackHandler } from 'react-native';

/** Takes over Android's Back button, or a browser's Escape key, until the returned function is called. */
export function onDismissKey(dismiss: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => subscription.remove();
}

/** A phone app is not asked before it is closed. */
export function confirmPageExit(): () => void {
  return () => {};
}
