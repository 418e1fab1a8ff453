import { openSettings } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Notice, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { DictationNotice } from '@/hooks/useDictation';
import { useErrorText } from '@/hooks/useErrorText';

const TONES = { silence: 'warning', just_allowed: 'success', failed: 'warning' } as const;

function MicrophoneDenied(): ReactElement {
  const { t } = useTranslation('compose');
  // A page can't open the browser's settings, so there the link says where they are.
  const [showsTheWay, setShowsTheWay] = useState(false);
  const open = Platform.OS === 'web' ? () => setShowsTheWay(true) : openSettings;
  return (
    <Notice
      tone="warning"
      icon="mic-off"
      title={t('notices.denied.title')}
      message={t('notices.denied.message')}
      actions={[{ label: t('notices.denied.settings'), onPress: open }]}
    >
      {showsTheWay && (
        <Text variant="label" color="warning">
          {t('notices.denied.inBrowser')}
        </Text>
      )}
    </Notice>
  );
}

export function DictationMessage({ notice }: { notice: DictationNotice }): ReactElement {
  const { t } = useTranslation('compose');
  const errorText = useErrorText();
  const title = t(`notices.${notice.kind}.title`);
  useAnnouncement(title);

  if (notice.kind === 'denied') return <MicrophoneDenied />;
  if (notice.kind !== 'not_transcribed')
    return (
      <Notice
        tone={TONES[notice.kind]}
        title={title}
        message={t(`notices.${notice.kind}.message`)}
      />
    );
  return (
    <Notice
      tone="danger"
      title={title}
      message={errorText(notice.error)}
      actions={
        notice.retry && [{ label: t('notices.not_transcribed.retry'), onPress: notice.retry }]
      }
    />
  );
}
