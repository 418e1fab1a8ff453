import { LIMITS, toFieldErrorCode } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice, Text, TextField, type Action, type TextFieldProps } from '@/components/ui';
import { isModelFailure } from '@/hooks/useAiRequest';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { AiProgress } from './AiProgress';
import { DictationPanel } from './DictationPanel';
import type { Prompt } from './usePrompt';

interface PromptFieldsProps extends TextFieldProps {
  prompt: Prompt;
  wording: { tooShort: string; working: string; failed: string };
  /** What the user can do instead when the AI gives no answer. */
  fallback?: Action;
}

/** The text box and the microphone, which gives way to progress while the AI works. */
export function PromptFields({
  prompt: { form, dictation, ai },
  wording,
  fallback,
  ...box
}: PromptFieldsProps): ReactElement {
  const { t } = useTranslation('compose');
  const format = useFormat();
  const errorText = useErrorText();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'text' });
  const max = format.quantity(LIMITS.maxDescriptionChars);
  // No `maxLength`: it would silently cut a paste or a transcript.
  const excess = value.trim().length - LIMITS.maxDescriptionChars;

  function problem(): string | undefined {
    if (excess > 0) return t('tooLong', { count: excess, max });
    const code = fieldState.error && toFieldErrorCode(fieldState.error.message);
    return code === 'too_short' ? wording.tooShort : code;
  }

  return (
    <>
      <TextField
        {...box}
        ref={ref}
        multiline
        value={value}
        onChangeText={onChange}
        error={problem()}
        disabled={ai.stage !== null}
        badge={
          <Text variant="caption" color={excess > 0 ? 'danger' : 'placeholder'} tabular>
            {format.quantity(value.trim().length)} / {max}
          </Text>
        }
      />
      {ai.error !== null && (
        <Notice
          tone="danger"
          title={isModelFailure(ai.error) ? wording.failed : errorText(ai.error)}
          actions={fallback && [fallback]}
        />
      )}
      {ai.stage ? (
        <AiProgress title={wording.working} stage={ai.stage} />
      ) : (
        <DictationPanel dictation={dictation} />
      )}
    </>
  );
}
