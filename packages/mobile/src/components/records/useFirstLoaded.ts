import { useState } from 'react';

/**
 * The record as a form first showed it. A save must cite that revision: citing a later one would
 * overwrite another device's edit unseen.
 */
export function useFirstLoaded<Loaded extends { id: string }>(
  latest: Loaded | undefined,
): Loaded | undefined {
  const [first, setFirst] = useState(latest);
  if (latest && latest.id !== first?.id) setFirst(latest);
  return first;
}
