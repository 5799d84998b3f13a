import { BackHandler } from 'react-native';

/** Has the system's Back button call `onBack` instead, until the returned function is called. The latest caller wins. */
export function catchBack(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}

/** Blocks the ways out of a screen that the router cannot stop, until the returned function is called. A phone has none. */
export function holdScreen(_onBack: () => void): () => void {
  return () => {};
}
