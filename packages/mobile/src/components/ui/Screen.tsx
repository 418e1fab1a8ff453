import { createContext, use, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCramped } from '@/stores/keyboard.store';
import { column, makeStyles, size, space } from '@/theme';
import { AboveKeyboard } from './AboveKeyboard';
import { FieldScroller } from './FieldScroller';
import { FloatingLayer } from './FloatingLayer';
import type { IconButtonProps } from './IconButton';
import { ScreenHeader } from './ScreenHeader';

/** What a layout wants under the header of each of its screens, such as the offline strip. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps {
  title: string;
  /** A tab has no way back, and the tab bar already clears the home bar. */
  tab?: boolean;
  back?: boolean;
  headerActions?: IconButtonProps[];
  /** Stays under the header, from edge to edge, unless typing needs its room. */
  banner?: ReactNode;
  /** False when the content scrolls by itself, as a list does. It then pads itself too. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  fab?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  tab,
  back = !tab,
  headerActions,
  banner,
  scroll = true,
  scrollRef,
  refreshControl,
  footer,
  fab,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const layoutBanner = use(ScreenBannerContext);
  const { bottom } = useSafeAreaInsets();
  const homeBar = tab ? 0 : bottom;
  const isCramped = useIsCramped();

  return (
    <AboveKeyboard homeBar={homeBar} style={styles.screen}>
      <ScreenHeader title={title} back={back} actions={headerActions} />
      {layoutBanner}
      {/* Folded rather than removed, since it may hold the sheet that is being typed in. */}
      <View testID="banner" collapsable={false} style={isCramped && styles.folded}>
        {banner}
      </View>
      <View style={styles.body}>
        {scroll ? (
          <FieldScroller
            ref={scrollRef}
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, Boolean(fab) && styles.clearOfFab]}
          >
            {children}
          </FieldScroller>
        ) : (
          <View style={styles.fixed}>{children}</View>
        )}
        <FloatingLayer fab={fab} />
      </View>
      <View style={[Boolean(footer) && styles.footerBar, { paddingBottom: homeBar }]}>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </AboveKeyboard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  folded: { height: 0, overflow: 'hidden' },
  body: { flex: 1 },
  content: { ...column, flexGrow: 1, gap: space.lg, padding: space.lg, paddingBottom: space.xl },
  clearOfFab: { paddingBottom: size.fabClearance },
  fixed: { ...column, flex: 1 },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footer: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
