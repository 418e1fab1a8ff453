import { LIMITS, type Service } from '@saybill/shared';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button, Notice, Row, Section } from '@/components/ui';
import { isBlank, placeOfFlag, type DraftLine } from '@/draft/draft';
import { addFilledLine, insertLine, removeLine } from '@/draft/edit-draft';
import { blankLine, lineFromService } from '@/draft/open-draft';
import { useDraft, useDraftStore } from '@/hooks/useDraft';
import { useProfile } from '@/hooks/useProfile';
import { useLanguage } from '@/i18n';
import { haptics } from '@/lib/haptics';
import { selectReading } from '@/stores/draft.store';
import { space } from '@/theme';
import { Anchor } from './Anchor';
import { FlagNotes } from './FlagNotes';
import { LineCard } from './LineCard';
import { RemovedLine } from './RemovedLine';
import { ServicePicker } from './ServicePicker';

/** What concerns the lines as a whole, such as a price that is on none of them. */
function LinesNotices(): ReactElement {
  const { t } = useTranslation(['editor', 'validation']);
  const flags = useDraft((state) => state.draft.flags);
  const error = useDraft((state) => selectReading(state).errors.lines);
  const lacksLines = useDraft(
    (state) => state.refused === 'send' && selectReading(state).input.lines.length === 0,
  );
  return (
    <>
      {lacksLines && <Notice tone="danger" title={t('lines.needed')} />}
      {error && (
        <Notice
          tone="danger"
          title={error === 'too_large' ? t('lines.tooLarge') : t(`validation:${error}`)}
        />
      )}
      <FlagNotes flags={flags.filter((flag) => placeOfFlag(flag) === 'lines')} />
    </>
  );
}

export function LinesSection(): ReactElement {
  const { t } = useTranslation(['editor', 'validation']);
  const store = useDraftStore();
  const edit = useDraft((state) => state.edit);
  const ids = useDraft(useShallow((state) => state.draft.lines.map((line) => line.id)));
  const notation = { currency: useProfile().currency, language: useLanguage() };
  const [addedId, setAddedId] = useState<string>();
  const [removed, setRemoved] = useState<{ line: DraftLine; index: number }>();
  const [isPicking, setPicking] = useState(false);
  const isFull = ids.length >= LIMITS.maxLines;

  const remove = useCallback(
    (id: string) => {
      const { lines } = store.getState().draft;
      const line = lines.find((other) => other.id === id);
      if (line && !isBlank(line)) setRemoved({ line, index: lines.indexOf(line) });
      haptics.light();
      edit((draft) => removeLine(draft, id));
    },
    [store, edit],
  );

  function addBlank(): void {
    const line = blankLine();
    setAddedId(line.id);
    edit((draft) => insertLine(draft, line));
    store.getState().show(line.id);
  }

  function addService(service: Service): void {
    const line = lineFromService(service, notation, store.getState().draft.currency);
    setPicking(false);
    edit((draft) => addFilledLine(draft, line));
    store.getState().show(line.id);
  }

  const cards = ids.map((id, index) => (
    <LineCard
      key={id}
      id={id}
      number={index + 1}
      isLast={index === ids.length - 1}
      isNew={id === addedId}
      onRemove={remove}
    />
  ));
  if (removed && !isFull) {
    const restore = (): void => {
      setRemoved(undefined);
      edit((draft) => insertLine(draft, removed.line, removed.index));
    };
    cards.splice(
      removed.index,
      0,
      <RemovedLine key="removed" line={removed.line} onUndo={restore} />,
    );
  }

  const adding = {
    variant: 'secondary',
    compact: true,
    disabled: isFull,
    style: styles.add,
  } as const;
  return (
    <Anchor name="lines">
      <Section title={t('lines.title')}>
        <LinesNotices />
        <View style={styles.list}>{cards}</View>
        {isFull && <Notice message={t('validation:too_many_lines')} />}
        <Row gap="sm" wrap>
          <Button {...adding} icon="add" label={t('lines.add')} onPress={addBlank} />
          <Button
            {...adding}
            icon="bookmark-outline"
            label={t('services.add')}
            onPress={() => setPicking(true)}
          />
        </Row>
      </Section>
      {isPicking && <ServicePicker onPick={addService} onClose={() => setPicking(false)} />}
    </Anchor>
  );
}

const styles = StyleSheet.create({
  list: {
    marginBottom: -space.md,
    // A browser would lay out every item of a flex column again at each keystroke.
    ...Platform.select<object>({ web: { display: 'block' } }),
  },
  add: { flexGrow: 1 },
});
