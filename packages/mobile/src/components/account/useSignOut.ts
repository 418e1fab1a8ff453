import { useTranslation } from 'react-i18next';
import { confirm, toast } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { useUnsyncedCount } from '@/hooks/useOutbox';
import { useSession } from '@/hooks/useSession';

export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const errorText = useErrorText();
  const { signOut } = useSession();
  const count = useUnsyncedCount();

  return async () => {
    const question =
      count > 0
        ? {
            title: t('unsynced', { count }),
            message: t('unsyncedMessage'),
            confirmLabel: t('anyway'),
            destructive: true,
          }
        : { title: t('title'), message: t('message'), confirmLabel: t('action') };
    if (!(await confirm({ ...question, cancelLabel: t('stay') }))) return;
    await signOut().catch((error: unknown) => toast.error(errorText(error)));
  };
}
