import { i18n } from '@/i18n';
import { confirm } from '@/stores/dialog.store';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('unsaved.title'),
    message: i18n.t('unsaved.message'),
    confirmLabel: i18n.t('actions.discard'),
    cancelLabel: i18n.t('unsaved.stay'),
    destructive: true,
  });
}
