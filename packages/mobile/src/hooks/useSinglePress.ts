import { useRef } from 'react';

const DOUBLE_TAP_MS = 400;

/** For a button whose place another takes at once, and which a double tap would press unread. */
export function useSinglePress(onPress: () => void): () => void {
  const isResting = useRef(false);
  return () => {
    if (isResting.current) return;
    isResting.current = true;
    setTimeout(() => (isResting.current = false), DOUBLE_TAP_MS);
    onPress();
  };
}
