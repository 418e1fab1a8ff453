import { searchKey, type LineInput, type Service } from '@saybill/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, toast } from '@/components/ui';
import { editLine } from '@/draft/edit-draft';
import { isValidLine, readLineOf } from '@/draft/read-draft';
import { useDraftStore } from '@/hooks/useDraft';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useProfile } from '@/hooks/useProfile';
import { useAllServices, useSaveService } from '@/hooks/useServices';
import { useLine } from './useLine';

const OFFER_FIELDS = ['name', 'unit', 'unit_price_cents', 'vat_bp'] as const;
type Offer = Pick<Service, (typeof OFFER_FIELDS)[number]>;

function offerOf({ description: name, unit, unit_price_cents, vat_bp }: LineInput): Offer {
  return { name, unit, unit_price_cents, vat_bp };
}

export function SaveAsServiceButton({ lineId }: { lineId: string }): ReactElement {
  const { t } = useTranslation('editor');
  const format = useFormat();
  const errorText = useErrorText();
  const { currency } = useProfile();
  const services = useAllServices();
  const saveService = useSaveService();
  const store = useDraftStore();

  const sourceId = useLine(lineId, ({ line }) => line.service_id);
  const source = useMemo(() => services.find(({ id }) => id === sourceId), [services, sourceId]);
  const isSaved = useLine(lineId, ({ input }) =>
    OFFER_FIELDS.every((field) => source?.[field] === offerOf(input)[field]),
  );

  async function save(): Promise<void> {
    const reading = readLineOf(store.getState().draft, lineId);
    if (!reading || !isValidLine(reading)) return toast.error(t('services.incomplete'));
    if (reading.currency !== currency)
      return toast.error(t('services.otherCurrency', { currency }));

    const offer = offerOf(reading.input);
    const namesake = services.find((service) => searchKey(service.name) === searchKey(offer.name));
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
      store.getState().edit((draft) => editLine(draft, lineId, { service_id: id }));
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
