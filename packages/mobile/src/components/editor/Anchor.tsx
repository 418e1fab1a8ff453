import { createContext, use, useEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useDraft, useDraftStore } from '@/hooks/useDraft';

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** A part of the editor that comes into view when the store's spotlight names it. */
export function Anchor({ name, ...props }: ViewProps & { name: string }): ReactElement {
  const store = useDraftStore();
  const scrollToView = use(ScrollToViewContext);
  const isWanted = useDraft((state) => state.spotlight === name);
  const view = useRef<View>(null);

  useEffect(() => {
    if (!isWanted) return;
    // Errors that have just appeared above it must be laid out first.
    const frame = requestAnimationFrame(() => {
      if (view.current) scrollToView?.(view.current);
      store.getState().show(null);
    });
    return () => cancelAnimationFrame(frame);
  }, [isWanted, scrollToView, store]);

  return <View {...props} ref={view} collapsable={false} />;
}
