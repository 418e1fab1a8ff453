import {
  CLIENT_KINDS,
  LANGUAGES,
  UNITS,
  type ClientKind,
  type Language,
  type Unit,
} from '@saybill/shared';
import { useTranslation } from 'react-i18next';
import type { Option } from '@/components/ui';

export function useClientKindOptions(): Option<ClientKind>[] {
  const { t } = useTranslation('clients');
  return CLIENT_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }));
}

export function useLanguageOptions(): Option<Language>[] {
  const { t } = useTranslation();
  return LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }));
}

export function useUnitOptions(): Option<Unit>[] {
  const { t } = useTranslation();
  return UNITS.map((value) => ({ value, label: t(`units.${value}`) }));
}
