import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Card, Column, Row, Text } from '@/components/ui';
import { radius, space, ThemeContext, themes } from '@/theme';

interface LetterheadSampleProps {
  name: string;
  logo: string | null | undefined;
  accent: string;
}

const LINE_WIDTHS = ['55%', '40%', '62%'] as const;

/** A sketch of a printed page, which is white in either theme. */
export function LetterheadSample({ name, logo, accent }: LetterheadSampleProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  return (
    <ThemeContext value={themes.light}>
      <Card style={styles.page}>
        <Row align="flex-start">
          <Column gap="sm" fill>
            {logo ? (
              <Image
                accessible
                accessibilityLabel={t('branding.yourLogo')}
                source={{ uri: logo }}
                resizeMode="contain"
                style={styles.logo}
              />
            ) : null}
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
          </Column>
          <Text variant="section">{t('common:types.invoice')}</Text>
        </Row>
        <View style={[styles.rule, { backgroundColor: accent }]} />
        {LINE_WIDTHS.map((width) => (
          <Row key={width} justify="space-between">
            <View style={[styles.words, { width }]} />
            <View style={styles.words} />
          </Row>
        ))}
        <View style={[styles.total, { backgroundColor: accent }]} />
      </Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.xl },
  logo: { width: 96, height: 48 },
  rule: { height: 2 },
  words: {
    width: '15%',
    height: space.sm,
    borderRadius: radius.pill,
    backgroundColor: themes.light.colors.border,
  },
  total: { alignSelf: 'flex-end', width: '40%', height: space.xl, borderRadius: space.xs },
});
