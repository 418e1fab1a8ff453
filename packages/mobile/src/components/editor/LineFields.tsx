import { UNITS } from '@saybill/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, ChoiceField, Row, Text, type TextFieldProps } from '@/components/ui';
import { editLine, type LinePatch } from '@/draft/edit-draft';
import { useDraft } from '@/hooks/useDraft';
import { space } from '@/theme';
import { DraftTextField } from './DraftTextField';
import { FlagNotes } from './FlagNotes';
import { SaveAsServiceButton } from './SaveAsServiceButton';
import { SourceWords } from './SourceWords';
import type { LineView } from './useLineView';

type TypedField = 'description' | 'quantity' | 'unit_price' | 'vat_rate';

export function LineFields({
  view,
  autoFocus,
}: {
  view: LineView;
  autoFocus: boolean;
}): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const edit = useDraft((state) => state.edit);
  const { line, input, errors, withVat, total } = view;
  const change = (patch: LinePatch): void => edit((draft) => editLine(draft, line.id, patch));
  const warningOn = (field: string): string | undefined =>
    input.flags.some((flag) => flag.field === field) ? t('flags.mark') : undefined;

  const [rateField, setRateField] = useState<'hidden' | 'shown' | 'asked'>('hidden');
  if (rateField === 'hidden' && (line.vat_rate !== '' || warningOn('vat_rate')))
    setRateField('shown');

  function bind(field: TypedField): TextFieldProps {
    return {
      label: t(`fields.${field}`),
      value: line[field],
      onChangeText: (text) => change({ [field]: text }),
      error: errors[field],
      warning: warningOn(field),
    };
  }

  return (
    <>
      {line.source_text !== null && <SourceWords words={line.source_text} />}
      <DraftTextField
        {...bind('description')}
        multiline
        autoFocus={autoFocus}
        inputStyle={styles.description}
      />
      <Row gap="sm" align="flex-start" wrap>
        <DraftTextField {...bind('quantity')} kind="decimal" style={styles.quantity} />
        <ChoiceField
          label={t('fields.unit')}
          options={UNITS.map((value) => ({ value, label: t(`common:units.${value}`) }))}
          value={line.unit}
          onChange={(unit) => change({ unit })}
          warning={warningOn('unit')}
          style={styles.unit}
        />
        <DraftTextField {...bind('unit_price')} kind="decimal" style={styles.price} />
      </Row>
      {withVat && rateField !== 'hidden' && (
        <DraftTextField
          {...bind('vat_rate')}
          label={t('lines.ownRate')}
          placeholder={t('lines.documentRate')}
          kind="decimal"
          suffix="%"
          autoFocus={rateField === 'asked'}
        />
      )}
      <FlagNotes flags={input.flags} lineId={line.id} />
      <Row justify="space-between">
        <Text variant="caption" color="secondary">
          {t('lines.total')}
        </Text>
        <Text variant="heading" tabular testID="line-total">
          {total ?? '—'}
        </Text>
      </Row>
      <Row gap="none" justify="space-between" wrap style={styles.extras}>
        <SaveAsServiceButton view={view} />
        {withVat && rateField === 'hidden' && (
          <Button
            variant="ghost"
            compact
            label={t('lines.otherRate')}
            onPress={() => setRateField('asked')}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: 46 },
  quantity: { flexGrow: 1, flexBasis: 68 },
  // Android's picker keeps a wide margin for its arrow.
  unit: { flexGrow: 1, flexBasis: Platform.OS === 'android' ? 144 : 104 },
  price: { flexGrow: 2, flexBasis: 104 },
  extras: { marginHorizontal: -space.md, marginTop: -space.sm, marginBottom: -space.md },
});
