import type { Unit } from '@saybill/shared';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { useUnitOptions } from '@/components/form/useOptions';
import { Button, ChoiceField, Row, Text, type TextFieldProps } from '@/components/ui';
import { editLine } from '@/draft/edit-draft';
import { useDraft } from '@/hooks/useDraft';
import { space } from '@/theme';
import { DraftTextField } from './DraftTextField';
import { FlagNotes } from './FlagNotes';
import { SaveAsServiceButton } from './SaveAsServiceButton';
import { SourceWords } from './SourceWords';
import type { LineView } from './useLineView';

type TypedField = 'description' | 'quantity' | 'unit_price' | 'vat_rate';
type LineTextProps = TextFieldProps & { lineId: string; field: TypedField };

/** The figures share a row, until a narrow screen or large text makes it wrap. */
function useFigureWidths(): Record<'quantity' | 'unit' | 'price', ViewStyle> {
  const { fontScale } = useWindowDimensions();
  return useMemo(
    () => ({
      quantity: { flexGrow: 1, flexBasis: 68 * fontScale },
      // Android's picker keeps a wide margin for its arrow.
      unit: { flexGrow: 1, flexBasis: 104 * fontScale + (Platform.OS === 'android' ? 40 : 0) },
      price: { flexGrow: 2, flexBasis: 104 * fontScale },
    }),
    [fontScale],
  );
}

const LineText = memo(function LineText({ lineId, field, ...props }: LineTextProps): ReactElement {
  const edit = useDraft((state) => state.edit);
  return (
    <DraftTextField
      {...props}
      onChangeText={(text) => edit((draft) => editLine(draft, lineId, { [field]: text }))}
    />
  );
});

const LineUnit = memo(function LineUnit({
  lineId,
  ...props
}: {
  lineId: string;
  value: Unit;
  warning?: string;
}): ReactElement {
  const { t } = useTranslation('editor');
  const units = useUnitOptions();
  const edit = useDraft((state) => state.edit);
  const widths = useFigureWidths();
  return (
    <ChoiceField
      {...props}
      label={t('fields.unit')}
      options={units}
      onChange={(unit) => edit((draft) => editLine(draft, lineId, { unit }))}
      style={widths.unit}
    />
  );
});

export function LineFields({
  view,
  autoFocus,
}: {
  view: LineView;
  autoFocus: boolean;
}): ReactElement {
  const { t } = useTranslation('editor');
  const widths = useFigureWidths();
  const { line, input, errors, withVat, total } = view;
  const warningOn = (field: string): string | undefined =>
    input.flags.some((flag) => flag.field === field) ? t('flags.mark') : undefined;

  // Once shown, the field stays, or it would vanish while its text is being replaced.
  const [rateField, setRateField] = useState<'hidden' | 'shown' | 'asked'>('hidden');
  if (rateField === 'hidden' && (line.vat_rate !== '' || warningOn('vat_rate')))
    setRateField('shown');

  function bind(field: TypedField): LineTextProps {
    return {
      lineId: line.id,
      field,
      label: t(`fields.${field}`),
      value: line[field],
      error: errors[field],
      warning: warningOn(field),
    };
  }

  return (
    <>
      {line.source_text !== null && <SourceWords words={line.source_text} />}
      <LineText
        {...bind('description')}
        multiline
        autoFocus={autoFocus}
        inputStyle={styles.description}
      />
      <Row gap="sm" align="flex-start" wrap>
        <LineText {...bind('quantity')} kind="decimal" style={widths.quantity} />
        <LineUnit lineId={line.id} value={line.unit} warning={warningOn('unit')} />
        <LineText {...bind('unit_price')} kind="decimal" style={widths.price} />
      </Row>
      {withVat && rateField !== 'hidden' && (
        <LineText
          {...bind('vat_rate')}
          label={t('lines.ownRate')}
          placeholder={t('lines.documentRate')}
          kind="decimal"
          suffix="%"
          autoFocus={rateField === 'asked'}
        />
      )}
      <FlagNotes flags={input.flags} lineId={line.id} />
      <Row justify="space-between" wrap>
        <Text variant="caption" color="secondary">
          {t('lines.total')}
        </Text>
        <Text variant="heading" tabular>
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
  extras: { marginHorizontal: -space.md, marginTop: -space.sm, marginBottom: -space.md },
});
