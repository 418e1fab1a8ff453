import type { BillingDocument } from '@saybill/shared';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/api-error';
import { ask } from '@/components/ui';
import { useApi } from '@/hooks/useApi';
import { useShareFile } from '@/hooks/useShareFile';

/** The `fields` of a `factur_x_incomplete` refusal. */
const DETAILS = [
  'seller.country',
  'seller.tax_id',
  'seller.registration_number',
  'buyer.address',
  'buyer.country',
  'buyer.tax_id',
  'vat_reason',
  'currency',
] as const;

export function useFacturX({ id, number }: BillingDocument): () => Promise<void> {
  const { t } = useTranslation(['detail', 'common']);
  const api = useApi();
  const shareFile = useShareFile();

  return async () => {
    try {
      const bytes = await api.pdfs.facturX(id);
      await shareFile({ name: `${number}-factur-x.pdf`, mimeType: 'application/pdf', bytes });
    } catch (error) {
      const missing = DETAILS.filter(
        (detail) => error instanceof ApiError && error.fields?.[detail],
      );
      if (missing.length === 0) throw error;
      const list = missing.map((detail) => `• ${t(`facturX.details.${detail}`)}`).join('\n');
      await ask({
        title: t('facturX.incomplete'),
        message: `${list}\n\n${t('facturX.advice')}`,
        answers: [{ value: 'close', label: t('common:actions.close') }],
      });
    }
  };
}
