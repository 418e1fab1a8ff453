import type { BillingDocument } from '@saybill/shared';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/api-error';
import { ask } from '@/components/ui';
import { useApi } from '@/hooks/useApi';
import { useShareFile } from '@/hooks/useShareFile';

/** The `fields` of a `factur_x_incomplete` refusal, and the form that has each. */
const FORM_OF = {
  'seller.country': 'business',
  'seller.tax_id': 'business',
  'seller.registration_number': 'legal',
  'buyer.address': 'client',
  'buyer.country': null,
  vat_reason: null,
  currency: null,
} as const;
type Detail = keyof typeof FORM_OF;

export function useFacturX({ id, number, client_id }: BillingDocument): () => Promise<void> {
  const { t } = useTranslation(['detail', 'common']);
  const api = useApi();
  const shareFile = useShareFile();

  async function offerForms(missing: Detail[]): Promise<void> {
    const needed = new Set(missing.map((detail) => FORM_OF[detail]));
    const forms = [...needed].filter((form) => form !== null);
    const list = missing.map((detail) => `• ${t(`facturX.details.${detail}`)}`).join('\n');
    const chosen = await ask({
      title: t('facturX.incomplete'),
      message: `${list}\n\n${t(needed.has(null) ? 'facturX.needsCorrection' : 'facturX.advice')}`,
      answers: forms.map((value) => ({
        value,
        label: t(`facturX.forms.${value}`),
        variant: 'secondary',
      })),
      cancelLabel: t('common:actions.close'),
    });
    if (chosen === 'client') router.push(`/clients/${client_id}/edit`);
    else if (chosen) router.push(`/account/${chosen}`);
  }

  return async () => {
    try {
      const bytes = await api.pdfs.facturX(id);
      await shareFile({ name: `${number}-factur-x.pdf`, mimeType: 'application/pdf', bytes });
    } catch (error) {
      const missing = (Object.keys(FORM_OF) as Detail[]).filter(
        (detail) => error instanceof ApiError && error.fields?.[detail],
      );
      if (missing.length === 0) throw error;
      await offerForms(missing);
    }
  };
}
