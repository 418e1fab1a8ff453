import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, type ColorName } from '@/theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps extends Required<Action> {
  color?: ColorName;
  disabled?: boolean;
  /** Each of several quick taps counts, as on an arrow that moves a line. */
  repeats?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'secondary',
  disabled,
  repeats,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      singleTap={!repeats && 'briefly'}
      onPress={() => void onPress()}
      disabled={disabled}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: radius.pill } });
