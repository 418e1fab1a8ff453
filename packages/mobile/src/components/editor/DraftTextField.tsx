import { useState, type ReactElement } from 'react';
import { Platform, type TextStyle } from 'react-native';
import { TextField, type TextFieldProps } from '@/components/ui';
import { useDraft } from '@/hooks/useDraft';

// A phone's multiline input grows with its text; a browser's has to be told to.
const GROWING = Platform.select({ web: { fieldSizing: 'content' } as TextStyle });

/**
 * Shows its error once the user has left the field, since "1,250" may be on its way to "1,250.50".
 * An empty field is not an error until an action needs it.
 */
export function DraftTextField({ error, inputStyle, ...props }: TextFieldProps): ReactElement {
  const wasRefused = useDraft((state) => state.refused !== null);
  const [isTyping, setTyping] = useState(false);
  const isShown = wasRefused || (!isTyping && error !== 'required');
  return (
    <TextField
      {...props}
      error={isShown ? error : undefined}
      inputStyle={[props.multiline && GROWING, inputStyle]}
      onFocus={() => setTyping(!(error && isShown))}
      onBlur={() => setTyping(false)}
    />
  );
}
