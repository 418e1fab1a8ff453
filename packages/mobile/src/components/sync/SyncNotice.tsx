import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { reviewChanges } from './links';
import { useChangeStatus } from './useChangeStatus';
import { useVisibleChange } from './useVisibleChange';

/** For the top of a record's own screen. It shows nothing once the record has synced. */
export function SyncNotice({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation('sync');
  const change = useVisibleChange(id);
  const statusOf = useChangeStatus();
  if (!change) return null;

  const { tone, icon, label, explanation } = statusOf(change);
  const actions = change.refusal && [{ label: t('review'), onPress: reviewChanges }];
  return <Notice tone={tone} icon={icon} title={label} message={explanation} actions={actions} />;
}
