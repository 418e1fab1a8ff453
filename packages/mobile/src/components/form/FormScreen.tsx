import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, confirm, Notice, Screen, Text, toast } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOnline } from '@/hooks/useOnline';
import { goBack } from '@/lib/navigation';
import { useSubmit } from './useSubmit';

export interface Removal {
  label: string;
  /** Left out when `run` asks a question of its own. */
  question?: { title: string; message: string };
  /** Resolves to whether the record left its list. */
  run: () => Promise<boolean>;
  onRemoved: () => void;
}

interface FormScreenProps<Typed extends FieldValues, Parsed> {
  title: string;
  form: UseFormReturn<Typed, unknown, Parsed>;
  save: (values: NoInfer<Parsed>) => Promise<unknown>;
  savedMessage: string;
  needsConnection?: boolean;
  removal?: Removal;
  children: ReactNode;
}

/** A screen that edits one thing: it guards unsaved changes, saves, and goes back. */
export function FormScreen<Typed extends FieldValues, Parsed>({
  title,
  form,
  save,
  savedMessage,
  needsConnection,
  removal,
  children,
}: FormScreenProps<Typed, Parsed>): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const isBlocked = !useOnline() && needsConnection;
  const { isDirty, isSubmitting } = form.formState;
  const { leave } = useLeaveGuard(isDirty);
  const { submit, failure } = useSubmit(form, async (values) => {
    await save(values);
    toast.success(savedMessage);
    leave(goBack);
  });
  const deletion = useMutation({
    mutationFn: async ({ run, onRemoved }: Removal) => {
      if (await run()) leave(onRemoved);
    },
    onError: (error) => toast.error(errorText(error)),
  });

  async function remove(chosen: Removal): Promise<void> {
    const { question } = chosen;
    const confirmLabel = t('actions.delete');
    if (!question || (await confirm({ ...question, confirmLabel, destructive: true })))
      deletion.mutate(chosen);
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          {failure ? <Notice tone="danger" message={failure} /> : null}
          {isBlocked && (
            <Text variant="caption" color="secondary" align="center">
              {t('needsConnection')}
            </Text>
          )}
          <Button
            label={t('actions.save')}
            onPress={submit}
            loading={isSubmitting}
            disabled={isBlocked}
          />
        </>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
      {removal && (
        <Button
          variant="dangerGhost"
          icon="trash-outline"
          label={removal.label}
          loading={deletion.isPending}
          onPress={() => remove(removal)}
        />
      )}
    </Screen>
  );
}
