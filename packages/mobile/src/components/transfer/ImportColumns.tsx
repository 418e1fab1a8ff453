import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
  type ImportOptions,
  type ImportReport,
} from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ChoiceField, Column, Row, Section, SwitchField, Text } from '@/components/ui';

const IGNORED = 'ignored';

interface ImportColumnsProps {
  kind: ImportKind;
  report: ImportReport;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

export function ImportColumns({
  kind,
  report,
  options,
  onChange,
}: ImportColumnsProps): ReactElement {
  const { t } = useTranslation('transfer');
  const fields = options.columns ?? report.columns.map(({ field }) => field);
  const choices = ([IGNORED, ...IMPORT_FIELDS[kind]] as const).map((value) => ({
    value,
    label: t(`import.fields.${value}`),
  }));

  function assign(column: number, choice: ImportField | typeof IGNORED): void {
    const field = choice === IGNORED ? null : choice;
    onChange({
      ...options,
      columns: fields.map((current, index) => (index === column ? field : current)),
    });
  }

  return (
    <Section title={t('import.columns')}>
      <Card>
        {report.headings !== 'known' && (
          <SwitchField
            label={t('import.hasHeadings')}
            value={options.has_headings ?? report.headings === 'first_row'}
            onChange={(has_headings) => onChange({ ...options, has_headings })}
          />
        )}
        {report.columns.map(({ heading, sample }, index) => {
          const name = heading || t('import.column', { number: index + 1 });
          return (
            <Row key={index}>
              <Column gap="none" fill>
                <Text variant="strong" numberOfLines={2}>
                  {name}
                </Text>
                <Text variant="caption" color="secondary" numberOfLines={1}>
                  {sample}
                </Text>
              </Column>
              <ChoiceField
                hideLabel
                label={name}
                options={choices}
                value={fields[index] ?? IGNORED}
                onChange={(choice) => assign(index, choice)}
                style={styles.choice}
              />
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ choice: { flex: 1.3 } });
