import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, type ColorName } from '@/theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps extends Required<Action> {
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'secondary',
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => void onPress()}
      disabled={disabled}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: radius.pill } });
