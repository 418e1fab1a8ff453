import { useRef, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

/**
 * react-native-web selects only after a timer, which a busy page runs after the first keystroke:
 * "12" then becomes "2". Safari needs that timer, so here typing calls it off.
 */
function useSelectOnFocus({
  selectTextOnFocus,
  onFocus,
  onChange,
}: TextInputProps): TextInputProps {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  return {
    selectTextOnFocus: false,
    onFocus: (event) => {
      const input: unknown = event.target;
      if (selectTextOnFocus && input instanceof HTMLInputElement) {
        input.select();
        timer.current = setTimeout(() => document.activeElement === input && input.select());
      }
      onFocus?.(event);
    },
    onChange: (event) => {
      clearTimeout(timer.current);
      onChange?.(event);
    },
  };
}

/**
 * A browser lays out every flex box around an input again at each keystroke, up to twice. It stops
 * at one that has a size of its own and is not itself a flex item.
 */
export function SingleLineInput({ style, ...props }: TextInputProps): ReactElement {
  const selecting = useSelectOnFocus(props);
  return (
    <div style={holder}>
      <TextInput {...props} {...selecting} style={[style, styles.contained]} />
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
