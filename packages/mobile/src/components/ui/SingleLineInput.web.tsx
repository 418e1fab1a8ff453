import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

/**
 * A browser lays out every flex box around an input again at each keystroke, up to twice. It stops
 * at one that has a size of its own and is not itself a flex item.
 */
export function SingleLineInput({ style, ...props }: TextInputProps): ReactElement {
  return (
    <div style={holder}>
      <TextInput {...props} style={[style, styles.contained]} />
    </div>
  );
}

const holder: CSSProperties = { flex: 1, minWidth: 0 };

const contained: object = {
  display: 'block',
  contain: 'strict',
  width: '100%',
  paddingVertical: 0,
};
const styles = StyleSheet.create({ contained });
