import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { useRefusedCount, useUnsyncedCount } from '@/hooks/useOutbox';
import { column, space, useTheme, type Tone } from '@/theme';
import { reviewChanges } from './links';

const BACK_ONLINE_MS = 3000;

function useJustReconnected(): boolean {
  const [justReconnected, setJustReconnected] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = onlineManager.subscribe((isOnline) => {
      clearTimeout(timer);
      setJustReconnected(isOnline);
      if (isOnline) timer = setTimeout(() => setJustReconnected(false), BACK_ONLINE_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, []);
  return justReconnected;
}

interface StripProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
}

function Strip({ tone, icon, title, detail }: StripProps): ReactElement {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <View role="status" aria-live="polite" style={{ backgroundColor }}>
      <View style={[styles.strip, styles.wrapping]}>
        <Icon name={icon} size={18} color={tone} />
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color={tone} align="center">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** Amber while our server is out of reach, and green for a moment once it is back. */
export function ConnectionStrip(): ReactElement | null {
  const { t } = useTranslation('sync', { keyPrefix: 'banner' });
  const isOnline = useOnline();
  const justReconnected = useJustReconnected();
  const refused = useRefusedCount();
  const count = useUnsyncedCount() - refused;

  if (!isOnline) {
    const detail = count > 0 ? t('waiting', { count }) : t('keepWorking');
    return <Strip tone="warning" icon="cloud-offline" title={t('offline')} detail={detail} />;
  }
  if (!justReconnected) return null;
  const outcome = refused === 0 ? t('synced') : undefined;
  const detail = count > 0 ? t('syncing') : outcome;
  return <Strip tone="success" icon="cloud-done" title={t('backOnline')} detail={detail} />;
}

function RefusalStrip(): ReactElement | null {
  const { t } = useTranslation('sync');
  const count = useRefusedCount();
  const backgroundColor = useTheme().colors.dangerTint;
  if (count === 0) return null;

  const label = t('banner.refused', { count });
  return (
    <Touchable label={label} onPress={reviewChanges} style={{ backgroundColor }}>
      <View style={styles.strip}>
        <Icon name="alert-circle" size={18} color="danger" />
        <Text variant="label" color="danger" style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-forward" size={16} color="danger" />
      </View>
    </Touchable>
  );
}

export function OfflineBanner(): ReactElement {
  return (
    <>
      <ConnectionStrip />
      <RefusalStrip />
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  label: { flexShrink: 1 },
});
