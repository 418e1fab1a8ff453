import type { KeyboardEvent, ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '@/theme';
import { noteTap, type Shielding } from './TapShield';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  /** A double tap counts once, whatever takes this one's place in between. */
  singleTap?: Shielding;
  style?: StyleProp<ViewStyle>;
}

// In a browser Space presses only buttons, yet it is the key that toggles a choice.
function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

const choiceKeys: object = Platform.OS === 'web' ? { onKeyDown: clickOnSpace } : {};

/** The base of everything that can be tapped: named, thumb-sized, and dimmed while pressed. */
export function Touchable({
  label,
  singleTap = false,
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...('aria-checked' in props && choiceKeys)}
      {...props}
      onPress={(event) => {
        noteTap(event, singleTap);
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
