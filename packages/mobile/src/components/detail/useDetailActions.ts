import type { BillingDocument } from '@saybill/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shortcut } from '@/components/documents/Shortcuts';
import { toast } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { useOnline } from '@/hooks/useOnline';
import { useToday } from '@/hooks/useToday';
import { ACTION_LOOKS, layOutActions, type DetailAction } from './action-layout';
import { useActionHandlers, type DetailSheet } from './useActionHandlers';

interface DetailActions {
  main: Shortcut | undefined;
  tiles: Shortcut[];
  others: Shortcut[];
}

/** The document's buttons. One action runs at a time. */
export function useDetailActions(
  document: BillingDocument,
  openSheet: (sheet: DetailSheet) => void,
): DetailActions {
  const { t } = useTranslation('detail');
  const errorText = useErrorText();
  const isOnline = useOnline();
  const handlers = useActionHandlers(document, openSheet);
  const [running, setRunning] = useState<DetailAction | null>(null);

  async function run(action: DetailAction): Promise<void> {
    setRunning(action);
    try {
      await handlers[action]();
    } catch (error) {
      toast.error(errorText(error));
    }
    setRunning(null);
  }

  function button(action: DetailAction): Shortcut {
    const { icon, tone, worksOffline } = ACTION_LOOKS[action];
    return {
      icon,
      tone,
      label: t(`actions.${action}`),
      loading: running === action,
      disabled: running !== null || !(isOnline || worksOffline),
      onPress: () => run(action),
    };
  }

  const { main, tiles, others } = layOutActions(document, useToday());
  return { main: main && button(main), tiles: tiles.map(button), others: others.map(button) };
}
