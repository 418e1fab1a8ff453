import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, shadow, space } from '@/theme';
import { Button, type ButtonProps } from './Button';

/** A screen's main action. `Screen` floats it, through its `fab` prop. */
export function Fab({
  icon = 'add',
  ...props
}: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'accessibilityLabel'>): ReactElement {
  return <Button {...props} icon={icon} style={styles.fab} />;
}

const styles = StyleSheet.create({
  fab: {
    minHeight: 56,
    paddingLeft: 20,
    paddingRight: space.xl,
    borderRadius: radius.pill,
    boxShadow: shadow.raised,
  },
});
