import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { flaggedPlaces } from '@/draft/draft';
import { useDraft, useDraftStore } from '@/hooks/useDraft';
import { useOnline } from '@/hooks/useOnline';
import { selectIsUnsaved, type DraftState } from '@/stores/draft.store';
import { column, makeStyles, radius, space, useTheme } from '@/theme';
import { ChangeSheet } from './ChangeSheet';

function selectStanding(state: DraftState): 'new' | 'edited' | 'saved' {
  if (state.draft.saved === null) return 'new';
  return selectIsUnsaved(state) ? 'edited' : 'saved';
}

function ChangeButton(): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const check = useDraft((state) => state.check);
  const isOnline = useOnline();
  const [sheet, setSheet] = useState({ isOpen: false, text: '' });
  return (
    <>
      <Touchable
        label={t('change.open')}
        disabled={!isOnline}
        // The AI can only work on figures that can be read.
        onPress={() => setSheet({ ...sheet, isOpen: check('save') })}
      >
        <Row gap="xs" style={styles.pill}>
          <Icon name="mic" size={16} color="onSolid" />
          <Text variant="badge" color="onSolid" maxFontSizeMultiplier={1.3}>
            {t('change.short')}
          </Text>
        </Row>
      </Touchable>
      {sheet.isOpen && (
        <ChangeSheet
          initialText={sheet.text}
          onClose={(text) => setSheet({ isOpen: false, text })}
        />
      )}
    </>
  );
}

/** Says what is left to check, or else whether the draft is saved. */
export function ReviewStrip(): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { colors } = useTheme();
  const store = useDraftStore();
  const count = useDraft((state) => flaggedPlaces(state.draft).length);
  const standing = useDraft(selectStanding);

  function showFirstFlag(): void {
    const { draft, show } = store.getState();
    show(flaggedPlaces(draft)[0] ?? null);
  }

  return (
    <View style={{ backgroundColor: count > 0 ? colors.warningTint : colors.accentTint }}>
      <Row gap="sm" style={styles.strip}>
        {count > 0 ? (
          <Touchable
            label={t('flags.count', { count })}
            onPress={showFirstFlag}
            style={styles.fill}
          >
            <Row gap="xs">
              <Icon name="warning" size={18} color="warning" />
              <Text variant="label" color="warning" style={styles.words}>
                {t('flags.count', { count })}
              </Text>
              <Icon name="chevron-down" size={16} color="warning" />
            </Row>
          </Touchable>
        ) : (
          <Text variant="label" color="accent" style={styles.fill}>
            {t(`standing.${standing}`)}
          </Text>
        )}
        <ChangeButton />
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { ...column, paddingHorizontal: space.lg },
  fill: { flex: 1 },
  words: { flexShrink: 1 },
  pill: {
    paddingVertical: 6,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
