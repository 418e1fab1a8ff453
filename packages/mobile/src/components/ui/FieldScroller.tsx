import {
  createContext,
  use,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { Keyboard, Platform, ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '@/theme';

type Reveal = (field: View | null) => void;

const RevealContext = createContext<Reveal | null>(null);

/** Props for a field's view, which then stays in sight while it has the focus. */
export function useKeptInSight(isFocused = false): { ref: Ref<View>; onLayout?: () => void } {
  const scrollersReveal = use(RevealContext);
  const reveal = isFocused ? scrollersReveal : null;
  const ref = useRef<View>(null);

  useEffect(() => {
    if (!reveal) return;
    reveal(ref.current);
    const subscription = Keyboard.addListener('keyboardDidShow', () => reveal(ref.current));
    return () => subscription.remove();
  }, [reveal]);

  // A field grows with each new line, and with its error.
  return { ref, onLayout: reveal ? () => reveal(ref.current) : undefined };
}

interface FieldScrollerProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

function RevealingScroller({ ref, children, ...props }: FieldScrollerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const sight = useRef({ top: 0, height: 0 });
  useImperativeHandle(ref, () => scroller.current as ScrollView, []);

  const reveal = useCallback<Reveal>((field) => {
    if (!content.current || !Keyboard.isVisible()) return;
    field?.measureLayout(content.current, (_left, top, _width, height) => {
      // A field too tall for the room shows its start.
      const y = Math.min(top, top + height + space.sm - sight.current.height);
      if (y > sight.current.top) scroller.current?.scrollTo({ y });
    });
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      onLayout={({ nativeEvent }) => {
        sight.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        sight.current.top = nativeEvent.contentOffset.y;
      }}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}

// Android and browsers scroll to the focused field by themselves. iOS doesn't to a multiline one.
const Scroller = Platform.OS === 'ios' ? RevealingScroller : ScrollView;

/** Scrolls content that may hold fields. */
export function FieldScroller(props: FieldScrollerProps): ReactElement {
  return <Scroller keyboardShouldPersistTaps="handled" {...props} />;
}

/** For content that is drawn over the scroller around it, and so must not move it. */
export function ApartFromScroller({ children }: Pick<ScrollViewProps, 'children'>): ReactElement {
  return <RevealContext value={null}>{children}</RevealContext>;
}
