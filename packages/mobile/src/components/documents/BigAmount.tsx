import type { ReactElement } from 'react';
import { Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

/** How many characters of the largest type fit across a card on a small phone. */
const DISPLAY_CHARS = 12;

export function BigAmount({ cents, currency }: { cents: number; currency: string }): ReactElement {
  const amount = useFormat().money(cents, currency);
  return (
    <Text
      variant={amount.length > DISPLAY_CHARS ? 'title' : 'display'}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {amount}
    </Text>
  );
}
