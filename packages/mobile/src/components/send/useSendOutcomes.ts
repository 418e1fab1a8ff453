import type { BillingDocument } from '@saybill/shared';
import { router } from 'expo-router';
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

/** How sending ends. It goes on if the user leaves meanwhile, and then only a toast tells of it. */
export function useSendOutcomes(hasUnsentWords: boolean): SendOutcomes {
  const errorText = useErrorText();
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
      if (!isOpen.current) return;
      leave(() => {
        // The editor and the preview underneath show a draft that no longer exists.
        router.dismissTo('/');
        openDocument(id);
      });
    },
    fail: (error) => (isOpen.current ? haptics.error() : toast.error(errorText(error))),
  };
}
