import { searchKey } from '@saybill/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, toast } from '@/components/ui';
import { editLine } from '@/draft/edit-draft';
import { isValidLine } from '@/draft/read-draft';
import { useDraft } from '@/hooks/useDraft';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useProfile } from '@/hooks/useProfile';
import { useAllServices, useSaveService } from '@/hooks/useServices';
import type { LineView } from './useLineView';

const OFFER_FIELDS = ['name', 'unit', 'unit_price_cents', 'vat_bp'] as const;

export function SaveAsServiceButton({ view }: { view: LineView }): ReactElement {
  const { t } = useTranslation('editor');
  const format = useFormat();
  const errorText = useErrorText();
  const { currency } = useProfile();
  const services = useAllServices();
  const saveService = useSaveService();
  const edit = useDraft((state) => state.edit);

  const { description: name, unit, unit_price_cents, vat_bp, service_id } = view.input;
  const offer = { name, unit, unit_price_cents, vat_bp };
  const source = useMemo(
    () => services.find(({ id }) => id === service_id),
    [services, service_id],
  );
  const isSaved = OFFER_FIELDS.every((field) => source?.[field] === offer[field]);

  async function save(): Promise<void> {
    if (view.total === null || !isValidLine(view)) return toast.error(t('services.incomplete'));
    if (view.currency !== currency) return toast.error(t('services.otherCurrency', { currency }));

    const namesake = services.find((service) => searchKey(service.name) === searchKey(name));
    const mayWrite =
      !namesake ||
      (await confirm({
        title: t('services.replaceTitle'),
        message: t('services.replaceMessage', {
          name: namesake.name,
          price: format.money(namesake.unit_price_cents, currency),
        }),
        confirmLabel: t('services.replace'),
      }));
    if (!mayWrite) return;

    try {
      const { id } = await saveService.mutateAsync({
        ...offer,
        id: namesake?.id,
        revision: namesake?.revision,
      });
      edit((draft) => editLine(draft, view.line.id, { service_id: id }));
      toast.success(t('services.added'));
    } catch (error) {
      toast.error(errorText(error));
    }
  }

  return (
    <Button
      variant="ghost"
      compact
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={t(isSaved ? 'services.isSaved' : 'services.save')}
      disabled={isSaved || saveService.isPending}
      onPress={save}
    />
  );
}
