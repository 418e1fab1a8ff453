import type { ImportReport, ImportRow } from '@saybill/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Row, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { radius, space, useTheme } from '@/theme';

const GROUPS = [
  { name: 'added', tone: 'success' },
  { name: 'duplicates', tone: 'neutral' },
  { name: 'bad', tone: 'danger' },
] as const;
const FIRST_ROWS = 3;

/** What becomes of the file's rows: three counters, and the rows of the chosen one. */
export function ImportRows({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const { colors } = useTheme();
  const [chosen, setChosen] = useState<(typeof GROUPS)[number]['name']>();
  const [isExpanded, setExpanded] = useState(false);
  const open =
    chosen ?? (['bad', 'added'] as const).find((name) => report[name].count > 0) ?? 'duplicates';
  const { count, rows } = report[open];
  const shown = isExpanded ? rows : rows.slice(0, FIRST_ROWS);

  return (
    <Card>
      <Row role="tablist" gap="sm" align="stretch">
        {GROUPS.map((group) => {
          const { name } = group;
          const tone = report[name].count > 0 ? group.tone : 'neutral';
          const label = t(`import.groups.${name}`, { count: report[name].count });
          const figure = format.quantity(report[name].count);
          const backgroundColor = colors[`${tone}Tint`];
          return (
            <Touchable
              key={name}
              role="tab"
              label={`${label}, ${figure}`}
              aria-selected={name === open}
              onPress={() => setChosen(name)}
              style={[
                styles.counter,
                { backgroundColor, borderColor: name === open ? colors[tone] : backgroundColor },
              ]}
            >
              <Text variant="section" color={tone} align="center">
                {figure}
              </Text>
              <Text variant="badge" color={tone} align="center">
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {shown.map((row) => (
        <FileRow key={row.row} {...row} />
      ))}
      {shown.length < rows.length ? (
        <Button
          compact
          variant="ghost"
          label={t('import.showMore')}
          onPress={() => setExpanded(true)}
        />
      ) : (
        count > rows.length && (
          <Text color="secondary">{t('import.more', { count: count - rows.length })}</Text>
        )
      )}
    </Card>
  );
}

function FileRow({ row, name, details, problems }: ImportRow): ReactElement {
  const { t } = useTranslation(['transfer', 'validation']);
  return (
    <Column gap="none" accessible testID="import-row">
      <Row align="baseline">
        <Text variant="strong" numberOfLines={1} style={styles.name}>
          {name || t('import.unnamed')}
        </Text>
        <Text variant="caption" color="secondary">
          {t('import.row', { row })}
        </Text>
      </Row>
      {details ? (
        <Text variant="caption" color="secondary" numberOfLines={3}>
          {details}
        </Text>
      ) : null}
      {problems.map(({ field, value, error }, index) => (
        <Text key={index} variant="caption" color="danger">
          {field
            ? t(value ? 'import.badValue' : 'import.noValue', {
                field: t(`import.fields.${field}`),
                value,
                error:
                  field === 'vat' && error === 'ambiguous_number'
                    ? t('import.ambiguousRate')
                    : t(`validation:${error}`),
              })
            : t('import.extraCells')}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  counter: {
    flex: 1,
    justifyContent: 'flex-start',
    paddingVertical: space.sm,
    borderWidth: 2,
    borderRadius: radius.button,
  },
  name: { flex: 1 },
});
