import { clientInputSchema, type Client } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormSegments, FormText, useSubmit, useZodForm } from '@/components/form';
import { useClientKindOptions } from '@/components/form/useOptions';
import { Button, Notice, Sheet } from '@/components/ui';
import { useSaveClient } from '@/hooks/useClients';
import { useDraft } from '@/hooks/useDraft';

const contactSchema = clientInputSchema.pick({
  kind: true,
  name: true,
  email: true,
  address: true,
});
export type TypedContact = z.input<typeof contactSchema>;

interface NewClientSheetProps {
  initial: TypedContact;
  onCreated: (client: Client) => void;
  /** Given what was typed, so that closing the sheet by accident loses nothing. */
  onClose: (typed: TypedContact) => void;
}

export function NewClientSheet({ initial, onCreated, onClose }: NewClientSheetProps): ReactElement {
  const { t } = useTranslation(['editor', 'clients']);
  const kinds = useClientKindOptions();
  const form = useZodForm(contactSchema, { kind: 'private', ...initial });
  const { control, getValues } = form;
  const { mutateAsync, isPending } = useSaveClient();
  const { submit, failure } = useSubmit(form, (contact) => mutateAsync(contact).then(onCreated));
  const flags = useDraft((state) => state.draft.flags);
  const warningOn = (field: string): string | undefined =>
    flags.some((flag) => flag.field === field) ? t('flags.mark') : undefined;

  return (
    <Sheet
      visible
      title={t('client.create')}
      onClose={() => onClose(getValues())}
      footer={<Button label={t('client.save')} loading={isPending} onPress={submit} />}
    >
      <FormSegments
        control={control}
        name="kind"
        label={t('clients:fields.kind')}
        options={kinds}
      />
      <FormText
        control={control}
        name="name"
        kind="name"
        label={t('client.name')}
        warning={warningOn('client_name')}
        autoFocus={!initial.name}
      />
      <FormText
        control={control}
        name="email"
        kind="email"
        label={t('client.email')}
        warning={warningOn('client_email')}
        optional
      />
      <FormText control={control} name="address" label={t('client.address')} multiline optional />
      {failure && <Notice tone="danger" message={failure} />}
    </Sheet>
  );
}
