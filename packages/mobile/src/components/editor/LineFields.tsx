import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useUnitOptions } from '@/components/form/useOptions';
import { Button, ChoiceField, Row, Text, type TextFieldProps } from '@/components/ui';
import { chargesVat, isBlank } from '@/draft/draft';
import { editLine } from '@/draft/edit-draft';
import { totalOfLine } from '@/draft/read-draft';
import { useDraft } from '@/hooks/useDraft';
import { space } from '@/theme';
import { DraftTextField } from './DraftTextField';
import { FlagNotes } from './FlagNotes';
import { SaveAsServiceButton } from './SaveAsServiceButton';
import { SourceWords } from './SourceWords';
import { useDraftMoney, type Money } from './useDraftMoney';
import { useLine } from './useLine';

type TypedField = 'description' | 'quantity' | 'unit_price' | 'vat_rate';

interface OfLine {
  lineId: string;
}

/** The figures share a row, until a narrow screen or large text makes it wrap. */
function useFigureWidths(): Record<'quantity' | 'unit' | 'price', ViewStyle> {
  const { fontScale } = useWindowDimensions();
  return {
    quantity: { flexGrow: 1, flexBasis: 68 * fontScale },
    // Android's picker keeps a wide margin for its arrow.
    unit: { flexGrow: 1, flexBasis: 104 * fontScale + (Platform.OS === 'android' ? 40 : 0) },
    price: { flexGrow: 2, flexBasis: 104 * fontScale },
  };
}

function useWarning(lineId: string, field: TypedField | 'unit'): string | undefined {
  const { t } = useTranslation('editor');
  const isFlagged = useLine(lineId, ({ input }) =>
    input.flags.some((flag) => flag.field === field),
  );
  return isFlagged ? t('flags.mark') : undefined;
}

function LineText({
  lineId,
  field,
  ...props
}: TextFieldProps & OfLine & { field: TypedField }): ReactElement {
  const edit = useDraft((state) => state.edit);
  return (
    <DraftTextField
      {...props}
      value={useLine(lineId, ({ line }) => line[field])}
      error={useLine(lineId, ({ line, errors }) => (isBlank(line) ? undefined : errors[field]))}
      warning={useWarning(lineId, field)}
      onChangeText={(text) => edit((draft) => editLine(draft, lineId, { [field]: text }))}
    />
  );
}

function LineUnit({ lineId, style }: OfLine & { style: ViewStyle }): ReactElement | null {
  const { t } = useTranslation('editor');
  const units = useUnitOptions();
  const edit = useDraft((state) => state.edit);
  const value = useLine(lineId, ({ line }) => line.unit);
  const warning = useWarning(lineId, 'unit');
  if (!value) return null;
  return (
    <ChoiceField
      label={t('fields.unit')}
      options={units}
      value={value}
      warning={warning}
      onChange={(unit) => edit((draft) => editLine(draft, lineId, { unit }))}
      style={style}
    />
  );
}

function LineTotal({ lineId, money }: OfLine & { money: Money }): ReactElement {
  const cents = useLine(lineId, totalOfLine);
  return (
    <Text variant="heading" tabular>
      {cents === undefined ? '—' : money(cents)}
    </Text>
  );
}

/** Each part follows its own value, so that a keystroke renders only the field and the total. */
export function LineFields({ lineId, isNew }: OfLine & { isNew: boolean }): ReactElement {
  const { t } = useTranslation('editor');
  const money = useDraftMoney();
  const widths = useFigureWidths();
  const withVat = useDraft((state) => chargesVat(state.draft));
  const sourceText = useLine(lineId, ({ line }) => line.source_text);
  const flags = useLine(
    lineId,
    useShallow(({ input }) => input.flags),
  );
  const awaitsDescription = useLine(lineId, ({ line }) => isNew && line.description === '');
  const hasOwnRate = useLine(lineId, ({ line }) => line.vat_rate !== '');
  const rateWarning = useWarning(lineId, 'vat_rate');

  // Once shown, the field stays, or it would vanish while its text is being replaced.
  const [rateField, setRateField] = useState<'hidden' | 'shown' | 'asked'>('hidden');
  if (rateField === 'hidden' && (hasOwnRate || rateWarning)) setRateField('shown');

  function bind(field: TypedField): OfLine & { field: TypedField; label: string } {
    return { lineId, field, label: t(`fields.${field}`) };
  }

  return (
    <>
      {sourceText ? <SourceWords words={sourceText} /> : null}
      <LineText
        {...bind('description')}
        multiline
        autoFocus={awaitsDescription}
        inputStyle={styles.description}
      />
      <Row gap="sm" align="flex-start" wrap>
        <LineText {...bind('quantity')} kind="decimal" style={widths.quantity} />
        <LineUnit lineId={lineId} style={widths.unit} />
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
      <FlagNotes flags={flags ?? []} lineId={lineId} />
      <Row justify="space-between" wrap>
        <Text variant="caption" color="secondary">
          {t('lines.total')}
        </Text>
        <LineTotal lineId={lineId} money={money} />
      </Row>
      <Row gap="none" justify="space-between" wrap style={styles.extras}>
        <SaveAsServiceButton lineId={lineId} />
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
