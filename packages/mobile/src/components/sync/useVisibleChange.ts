import { useEffect, useState } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { useChange } from '@/hooks/useOutbox';
import type { Change } from '@/offline/outbox/entries';

const GRACE_MS = 1000;

/** A record's unsynced change. Online, a save syncs in an instant, and is not worth a flicker. */
export function useVisibleChange(id: string): Change | undefined {
  const change = useChange(id);
  const isOnline = useOnline();
  const ticket = change?.ticket;
  const [slowTicket, setSlowTicket] = useState<number>();

  useEffect(() => {
    if (ticket === undefined) return;
    const timer = setTimeout(() => setSlowTicket(ticket), GRACE_MS);
    return () => clearTimeout(timer);
  }, [ticket]);

  return !isOnline || change?.refusal || ticket === slowTicket ? change : undefined;
}
