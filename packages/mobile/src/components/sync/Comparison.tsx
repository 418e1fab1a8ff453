import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row, Text } from '@/components/ui';
import { makeStyles, radius, space } from '@/theme';
import type { Fact } from './useFacts';

const NOTHING = '—';

interface ComparisonProps {
  mine: Fact[];
  theirs: Fact[];
}

/** The fields in which the user's version and the server's copy differ, side by side. */
export function Comparison({ mine, theirs }: ComparisonProps): ReactElement | null {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const valueIn = (facts: Fact[], path: string): string =>
    facts.find((fact) => fact.path === path)?.value ?? NOTHING;

  // The version with more lines has every field of the other.
  const differences = (mine.length >= theirs.length ? mine : theirs)
    .map(({ path, label }) => ({ label, own: valueIn(mine, path), other: valueIn(theirs, path) }))
    .filter(({ own, other }) => own !== other);
  if (differences.length === 0) return null;

  return (
    <View style={styles.table}>
      <Row style={styles.head}>
        <Text variant="label" color="accent" style={styles.cell}>
          {t('mine')}
        </Text>
        <Text variant="label" style={styles.cell}>
          {t('theirs')}
        </Text>
      </Row>
      {differences.map(({ label, own, other }) => (
        <Column key={label} gap="xs" style={styles.row}>
          <Text variant="badge" color="secondary">
            {label}
          </Text>
          <Row align="flex-start">
            <Text variant="caption" color="accent" style={styles.cell}>
              {own}
            </Text>
            <Text variant="caption" style={styles.cell}>
              {other}
            </Text>
          </Row>
        </Column>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  table: { borderRadius: radius.button, backgroundColor: colors.page, paddingHorizontal: space.md },
  head: { paddingVertical: space.sm },
  row: { paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flex: 1 },
}));
