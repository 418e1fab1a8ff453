import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui';
import { useChanges } from '@/hooks/useOutbox';
import type { Change } from '@/offline/outbox/entries';
import { waitsFor } from '@/offline/outbox/next-change';
import { conflictOf } from '@/offline/pending-view';
import type { Tone } from '@/theme';

interface ChangeStatus {
  tone: Tone;
  icon: IconName;
  label: string;
  explanation: string;
}

/** How an unsynced change reads, the same on its row, its screen and the list of changes. */
export function useChangeStatus(): (change: Change) => ChangeStatus {
  const { t } = useTranslation(['sync', 'errors']);
  const refused = useChanges().filter((change) => change.refusal);

  return (change) => {
    const { input, refusal } = change;
    if (!refusal) {
      const isHeldUp = refused.some((other) => waitsFor(change, other));
      const hint = isHeldUp ? 'waitingForClient' : 'waitingHint';
      const explanation = t(input ? hint : 'waitingDeletion');
      return { tone: 'warning', icon: 'cloud-upload-outline', label: t('waiting'), explanation };
    }
    const conflict = conflictOf(change);
    const reason = change.state === 'failing' ? t('failing') : t(`errors:${refusal.code}`);
    return {
      tone: 'danger',
      icon: 'alert-circle',
      label: t(input ? 'notSynced' : 'notDeleted'),
      explanation: conflict ? t(`conflicts.${conflict}`) : reason,
    };
  };
}
