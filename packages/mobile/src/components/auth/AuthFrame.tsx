import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AboveKeyboard, Column, FieldScroller, FloatingLayer, Notice, Text } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { column, makeStyles, space } from '@/theme';
import mark from '../../../assets/mark.png';

interface AuthFrameProps {
  title: string;
  subtitle: string;
  /** Shows the mark. A screen that opens with the keyboard up has no room for it. */
  branded?: boolean;
  children: ReactNode;
}

export function AuthFrame({ title, subtitle, branded, children }: AuthFrameProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const isOnline = useOnline();

  return (
    <AboveKeyboard style={styles.page}>
      <SafeAreaView style={styles.page}>
        <View style={styles.page}>
          <FieldScroller contentContainerStyle={styles.content}>
            <Column gap="sm">
              {branded && <Image aria-hidden source={mark} style={styles.mark} />}
              <Text role="heading" variant={branded ? 'display' : 'title'} align="center">
                {title}
              </Text>
              <Text color="secondary" align="center">
                {subtitle}
              </Text>
            </Column>
            <Column gap="lg">
              {!isOnline && <Notice tone="warning" icon="cloud-offline" message={t('offline')} />}
              {children}
            </Column>
          </FieldScroller>
          <FloatingLayer />
        </View>
      </SafeAreaView>
    </AboveKeyboard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    ...column,
    maxWidth: 420,
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xxl,
    padding: space.xl,
  },
  mark: { width: 88, height: 88, alignSelf: 'center', marginBottom: space.sm },
}));
