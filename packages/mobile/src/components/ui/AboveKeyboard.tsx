import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useKeyboard } from '@/stores/keyboard.store';

interface AboveKeyboardProps extends ViewProps {
  /** The content's own padding for the home bar, which the keyboard may cover. */
  homeBar?: number;
}

/**
 * Keeps content that starts at the top of the window clear of the keyboard, for which neither iOS
 * nor edge-to-edge Android resizes the app. KeyboardAvoidingView misses a keyboard that is already
 * open, as it is when a search leads to a form.
 */
export function AboveKeyboard({ homeBar = 0, style, ...props }: AboveKeyboardProps): ReactElement {
  const [height, setHeight] = useState(0);
  const paddingBottom = useKeyboard(({ top }) => Math.max(0, height - homeBar - (top ?? height)));
  return (
    <View
      {...props}
      testID="above-keyboard"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
    />
  );
}
