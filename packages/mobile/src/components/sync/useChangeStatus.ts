import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui';
import type { Change } from '@/offline/outbox/entries';
import { conflictOf } from '@/offline/pending-view';
import type { Tone } from '@/theme';

export interface ChangeStatus {
  tone: Tone;
  icon: IconName;
  label: string;
  explanation: string;
}

/** How an unsynced change reads, the same on its row, its screen and the list of changes. */
export function useChangeStatus(): (change: Change) => ChangeStatus {
  const { t } = useTranslation(['sync', 'errors']);
  return (change) => {
    const { input, refusal } = change;
    if (!refusal) {
      const explanation = t(input ? 'waitingHint' : 'waitingDeletion');
      return { tone: 'warning', icon: 'cloud-upload-outline', label: t('waiting'), explanation };
    }
    const conflict = conflictOf(change);
    return {
      tone: 'danger',
      icon: 'alert-circle',
      label: t(input ? 'notSynced' : 'notDeleted'),
      explanation: conflict ? t(`conflicts.${conflict}`) : t(`errors:${refusal.code}`),
    };
  };
}
