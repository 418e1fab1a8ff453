import type { Service } from '@saybill/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, Text } from '@/components/ui';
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
    const unit = t(`common:units.${service.unit}`);
    const rate =
      service.vat_bp !== null && t('lines.atRate', { rate: format.percent(service.vat_bp) });
    return (
      <ListRow
        flush
        icon="add"
        title={service.name}
        subtitle={rate ? `${unit} · ${rate}` : unit}
        accessibilityLabel={`${service.name}, ${price}`}
        trailing={
          <Text variant="strong" tabular>
            {price}
          </Text>
        }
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
