import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, Icon, Row, Text, toast, Touchable, type Action } from '@/components/ui';
import { useDraftStore } from '@/hooks/useDraft';
import { useDraftActions } from '@/hooks/useDraftActions';
import { useNamedClient } from '@/hooks/useNamedClient';
import { useOnline } from '@/hooks/useOnline';
import { haptics } from '@/lib/haptics';
import type { Purpose } from '@/stores/draft.store';
import { makeStyles, radius, space } from '@/theme';

/** Its label goes under its icon, so that three actions fit the narrowest phone. */
function StackedButton({ icon, label, onPress }: Required<Action>): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} singleTap onPress={() => void onPress()} style={styles.stacked}>
      <Icon name={icon} color="accent" />
      <Text
        variant="badge"
        color="accent"
        align="center"
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function EditorActions({ onSaved }: { onSaved: (id: string) => void }): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const store = useDraftStore();
  const { save, saveAndSend } = useDraftActions();
  const offerClient = useNamedClient();
  const isOnline = useOnline();

  function isFitTo(purpose: Purpose): boolean {
    Keyboard.dismiss();
    const isFit = store.getState().check(purpose);
    if (!isFit) haptics.warning();
    return isFit;
  }

  async function saveAndClose(): Promise<void> {
    if (!isFitTo('save') || !(await offerClient(store, 'save'))) return;
    const document = await save(store);
    if (!document) return;
    toast.success(t('actions.saved'));
    onSaved(document.id);
  }

  async function send(): Promise<void> {
    if ((await offerClient(store, 'send')) && isFitTo('send')) await saveAndSend(store);
  }

  return (
    <Row gap="sm" align="stretch">
      <StackedButton icon="save-outline" label={t('actions.save')} onPress={saveAndClose} />
      <StackedButton
        icon="eye-outline"
        label={t('actions.preview')}
        onPress={() => isFitTo('save') && router.navigate('/documents/preview')}
      />
      <Button
        icon="paper-plane"
        label={t('actions.send')}
        disabled={!isOnline}
        onPress={send}
        style={styles.send}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stacked: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.accentTint,
  },
  send: { flexGrow: 3, paddingHorizontal: space.md },
}));
