import type { BillingDocument } from '@saybill/shared';
import { router, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { openDocument } from '@/components/documents/links';
import { toast } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { haptics } from '@/lib/haptics';

interface SendOutcomes {
  succeed: (document: BillingDocument, message: string) => void;
  fail: (error: unknown) => void;
}

const STEPS_TOWARDS_SENDING = ['documents/edit', 'documents/preview', 'documents/send'];

/** Closes the screens that showed the draft, and keeps the list that the user came from. */
function endOnDetail(
  id: string,
  stack: readonly { name: string; params?: { id?: unknown } }[],
): void {
  const fromTop = [...stack].reverse();
  const depth = fromTop.findIndex(({ name }) => !STEPS_TOWARDS_SENDING.includes(name));
  router.dismiss(depth);
  if (fromTop[depth]?.params?.id !== id) openDocument(id);
}

/** How sending ends. It goes on if the user leaves meanwhile, and then only a toast tells of it. */
export function useSendOutcomes(hasUnsentWords: boolean): SendOutcomes {
  const errorText = useErrorText();
  const navigation = useNavigation();
  const { leave } = useLeaveGuard(hasUnsentWords);
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  return {
    succeed: ({ id }, message) => {
      toast.success(message);
      if (isOpen.current) leave(() => endOnDetail(id, navigation.getState()?.routes ?? []));
    },
    fail: (error) => (isOpen.current ? haptics.error() : toast.error(errorText(error))),
  };
}
