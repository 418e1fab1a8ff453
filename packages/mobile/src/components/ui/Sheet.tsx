import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirmDiscard } from '@/lib/confirm-discard';
import { column, makeStyles, radius, space } from '@/theme';
import { AboveKeyboard } from './AboveKeyboard';
import { ApartFromScroller, FieldScroller } from './FieldScroller';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetSurface } from './SheetSurface';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Asks before the user closes the sheet. */
  hasUnsavedWork?: boolean;
  /** False for a list: the sheet is then tall, and its content pads itself. */
  scroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ visible, ...props }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  onClose,
  hasUnsavedWork,
  scroll = true,
  footer,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  function dismiss(): void {
    if (hasUnsavedWork) void confirmDiscard().then((agreed) => agreed && onClose());
    else onClose();
  }

  const header = (
    <View style={styles.header}>
      <Text variant="section" role="heading" aria-level={2} style={styles.fill}>
        {title}
      </Text>
      <IconButton icon="close" label={t('actions.close')} onPress={dismiss} />
    </View>
  );

  return (
    <Overlay label={title} onDismiss={dismiss}>
      <AboveKeyboard homeBar={bottom} style={[styles.scrim, { paddingTop: top + space.xl }]}>
        {/* Not a Pressable, which a browser would give the dialog's first focus. */}
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={dismiss}
          style={StyleSheet.absoluteFill}
        />
        <SheetSurface
          header={header}
          onDismiss={dismiss}
          style={[styles.sheet, !scroll && styles.fill, { paddingBottom: bottom }]}
        >
          {scroll ? (
            <FieldScroller contentContainerStyle={styles.content}>{children}</FieldScroller>
          ) : (
            <View style={styles.fill}>
              <ApartFromScroller>{children}</ApartFromScroller>
            </View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </SheetSurface>
      </AboveKeyboard>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingTop: space.md,
    paddingLeft: space.lg,
  },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));
