import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '@/components/ui';
import type { DraftLine } from '@/draft/draft';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { makeStyles, radius, space } from '@/theme';

/** Holds a removed line's place, with no timer to beat. */
export function RemovedLine({
  line,
  onUndo,
}: {
  line: DraftLine;
  onUndo: () => void;
}): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const styles = useStyles();
  const message = t('lines.removed', { description: line.description });
  useAnnouncement(message);
  return (
    <Row gap="xs" style={styles.place}>
      <Text
        variant="caption"
        color="secondary"
        role="status"
        numberOfLines={1}
        style={styles.words}
      >
        {message}
      </Text>
      <Button
        variant="ghost"
        compact
        icon="arrow-undo"
        label={t('common:actions.undo')}
        onPress={onUndo}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  place: {
    marginBottom: space.md,
    paddingLeft: space.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
}));
