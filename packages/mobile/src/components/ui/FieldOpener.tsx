import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useFieldStyles } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FieldOpenerProps {
  label: string;
  shown: string | undefined;
  placeholder: string;
  icon: IconName;
  disabled?: boolean;
  onOpen: () => void;
}

/** The inside of a field whose value is picked rather than typed. */
export function FieldOpener({
  label,
  shown,
  placeholder,
  icon,
  disabled,
  onOpen,
}: FieldOpenerProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <Touchable
      label={label}
      aria-valuetext={shown ?? placeholder}
      disabled={disabled}
      onPress={() => {
        Keyboard.dismiss();
        onOpen();
      }}
      style={styles.opener}
    >
      <Text color={shown ? 'text' : 'placeholder'} numberOfLines={1} style={styles.label}>
        {shown ?? placeholder}
      </Text>
      <Icon name={icon} size={18} color="secondary" />
    </Touchable>
  );
}
