import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';

export function NoMatch({ search }: { search: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('noMatch.title')}
      message={t('noMatch.message', { search })}
    />
  );
}
