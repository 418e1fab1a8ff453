import type { Service } from '@saybill/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { PickerSheet } from './PickerSheet';

interface ServicePickerProps {
  onPick: (service: Service) => void;
  onClose: () => void;
}

export function ServicePicker({ onPick, onClose }: ServicePickerProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const format = useFormat();
  const { currency } = useProfile();
  const [q, setQ] = useState('');

  function renderRow(service: Service): ReactElement {
    const price = format.money(service.unit_price_cents, currency);
    const unit = t(`common:unitSingular.${service.unit}`);
    const rate =
      service.vat_bp !== null && t('lines.atRate', { rate: format.percent(service.vat_bp) });
    return (
      <ListRow
        flush
        icon="add"
        title={service.name}
        subtitle={[`${price} / ${unit}`, rate].filter(Boolean).join(' · ')}
        accessibilityLabel={`${service.name}, ${price}`}
        trailing={null}
        onPress={() => onPick(service)}
      />
    );
  }

  return (
    <PickerSheet
      title={t('services.pick')}
      search={{ label: t('services.search'), value: q, onChangeText: setQ }}
      list={useServices({ q })}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon="bookmark-outline"
          title={t('services.none')}
          message={t('services.noneHint')}
        />
      }
      onClose={onClose}
    />
  );
}
