import type { DraftRequest } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl, type SegmentedControlProps } from '@/components/ui';

const TYPES = ['quote', 'invoice'] as const;

export function TypeToggle(
  props: Omit<SegmentedControlProps<DraftRequest['type']>, 'label' | 'options'>,
): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const options = TYPES.map((value) => ({ value, label: t(`common:types.${value}`) }));
  return <SegmentedControl {...props} label={t('fields.type')} options={options} />;
}
