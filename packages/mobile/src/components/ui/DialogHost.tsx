import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDialog } from '@/stores/dialog.store';
import { makeStyles, radius, shadow, space } from '@/theme';
import { Button } from './Button';
import { Column } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Shows what `confirm` and `ask` ask. React Native's own alert does nothing in a browser. */
export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const dialog = useDialog((state) => state.open);
  useEffect(() => () => useDialog.getState().open?.close(null), []);
  if (!dialog) return null;

  const { title, message, answers, cancelLabel = t('actions.cancel'), close } = dialog;
  return (
    <Overlay label={title} onDismiss={() => close(null)}>
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.centre}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <View testID="dialog" style={styles.dialog}>
          <Column gap="sm">
            <Text variant="section" role="heading" aria-level={2}>
              {title}
            </Text>
            {message ? <Text color="secondary">{message}</Text> : null}
          </Column>
          <Column gap="sm">
            {answers.map(({ value, label, variant }) => (
              <Button key={value} label={label} variant={variant} onPress={() => close(value)} />
            ))}
            <Button label={cancelLabel} variant="ghost" onPress={() => close(null)} />
          </Column>
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.xl,
    padding: space.xl,
    paddingBottom: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadow.raised,
  },
}));
