import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenBannerContext } from '@/components/ui';
import { useChanges } from '@/hooks/useOutbox';
import { goBack } from '@/lib/navigation';
import { ChangeCard } from './ChangeCard';
import { ConnectionStrip } from './OfflineBanner';

/** Every change that the server lacks, with those that need a decision first. */
export function ChangesScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const changes = useChanges();
  const refused = changes.filter((change) => change.refusal);
  const waiting = changes.filter((change) => !change.refusal);

  return (
    // Without the strip that leads here.
    <ScreenBannerContext value={<ConnectionStrip />}>
      <Screen title={t('title')}>
        {[...refused, ...waiting].map((change) => (
          <ChangeCard key={change.ticket} change={change} />
        ))}
        {changes.length === 0 && (
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t('banner.synced')}
            message={t('empty')}
            action={{ label: t('common:actions.done'), onPress: () => goBack() }}
          />
        )}
      </Screen>
    </ScreenBannerContext>
  );
}
