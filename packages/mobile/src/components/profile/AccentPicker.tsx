import { profileInputSchema } from '@saybill/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, TextField, Touchable } from '@/components/ui';
import { DOCUMENT_ACCENTS, radius } from '@/theme';

const NAMES = Object.keys(DOCUMENT_ACCENTS) as (keyof typeof DOCUMENT_ACCENTS)[];

interface AccentPickerProps {
  value: string;
  onChange: (color: string) => void;
  disabled: boolean;
}

export function AccentPicker({ value, onChange, disabled }: AccentPickerProps): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'branding' });
  const [typed, setTyped] = useState<{ text: string; isColor: boolean } | null>(null);
  const [showsError, setShowsError] = useState(false);

  function type(text: string): void {
    const color = text.trim().replace(/^#?/, '#').toUpperCase();
    const isColor = profileInputSchema.shape.accent_color.safeParse(color).success;
    setTyped({ text, isColor });
    setShowsError(false);
    if (isColor) onChange(color);
  }

  return (
    <>
      <Row role="radiogroup" aria-label={t('accent')} wrap gap="sm">
        {NAMES.map((name) => {
          const backgroundColor = DOCUMENT_ACCENTS[name];
          const isChosen = backgroundColor === value.toUpperCase();
          return (
            <Touchable
              key={name}
              role="radio"
              label={t(`colors.${name}`)}
              aria-checked={isChosen}
              disabled={disabled}
              onPress={() => {
                setTyped(null);
                onChange(backgroundColor);
              }}
              style={[styles.swatch, { backgroundColor }]}
            >
              {isChosen && <Icon name="checkmark" size={24} color="paper" />}
            </Touchable>
          );
        })}
      </Row>
      <TextField
        kind="identifier"
        label={t('ownColor')}
        value={typed?.text ?? value}
        onChangeText={type}
        onBlur={() => setShowsError(true)}
        error={showsError && typed?.isColor === false ? t('ownColorError') : undefined}
        disabled={disabled}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { flexBasis: '20%', flexGrow: 1, alignItems: 'center', borderRadius: radius.button },
});
