import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { moveLine } from '@/draft/edit-draft';
import { useDraft, useDraftStore } from '@/hooks/useDraft';
import { haptics } from '@/lib/haptics';
import { space } from '@/theme';
import { Anchor } from './Anchor';
import { LineFields } from './LineFields';
import { LineSummary } from './LineSummary';
import { selectTone, useLine, type LineTone } from './useLine';

interface LineCardProps {
  id: string;
  number: number;
  isLast: boolean;
  /** The user has just added it. */
  isNew: boolean;
  onRemove: (id: string) => void;
}

function LineToolbar({
  id,
  number,
  isLast,
  onRemove,
  setOpen,
}: LineCardProps & { setOpen: (isOpen: boolean) => void }): ReactElement {
  const { t } = useTranslation('editor');
  const store = useDraftStore();
  const isFirst = number === 1;

  function move(step: -1 | 1): void {
    haptics.selection();
    store.getState().edit((draft) => moveLine(draft, id, step));
    // Following the line keeps its arrows under the thumb for the next step.
    store.getState().show(id);
  }

  return (
    <Row gap="none" style={styles.toolbar}>
      <Touchable
        label={t('lines.close', { number })}
        aria-expanded
        onPress={() => setOpen(false)}
        style={styles.title}
      >
        <Row gap="xs">
          <Text variant="strong">{t('lines.numbered', { number })}</Text>
          <Icon name="chevron-up" size={16} color="placeholder" />
        </Row>
      </Touchable>
      {!(isFirst && isLast) && (
        <>
          <IconButton
            repeats
            icon="arrow-up"
            label={t('lines.moveUp', { number })}
            disabled={isFirst}
            onPress={() => move(-1)}
          />
          <IconButton
            repeats
            icon="arrow-down"
            label={t('lines.moveDown', { number })}
            disabled={isLast}
            onPress={() => move(1)}
          />
        </>
      )}
      <IconButton
        icon="trash-outline"
        label={t('lines.remove', { number })}
        onPress={() => onRemove(id)}
      />
    </Row>
  );
}

/** A lone, new, flagged or faulty line opens by itself. The others wait for a tap. */
export const LineCard = memo(function LineCard(props: LineCardProps): ReactElement {
  const { id, number, isLast, isNew } = props;
  const tone = useLine(id, selectTone);
  const isWanted = useDraft((state) => state.spotlight === id);
  const show = useDraft((state) => state.show);
  const [isOpen, setOpen] = useState(isNew || (number === 1 && isLast));
  const [seenTone, setSeenTone] = useState<LineTone>();

  if (isWanted && !isOpen) setOpen(true);
  if (tone !== seenTone) {
    setSeenTone(tone);
    if (tone) setOpen(true);
  }

  return (
    <Anchor name={id} testID="line" style={styles.line}>
      {isOpen ? (
        <Card>
          <LineToolbar {...props} setOpen={setOpen} />
          <LineFields lineId={id} isNew={isNew} />
        </Card>
      ) : (
        <LineSummary lineId={id} tone={tone} number={number} onOpen={() => show(id)} />
      )}
    </Anchor>
  );
});

const styles = StyleSheet.create({
  line: { marginBottom: space.md },
  toolbar: { marginTop: -space.md, marginBottom: -space.md, marginRight: -space.sm },
  title: { flex: 1 },
});
