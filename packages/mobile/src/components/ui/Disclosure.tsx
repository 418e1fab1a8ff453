import { useState, type ReactElement, type ReactNode } from 'react';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DisclosureProps {
  title: string;
  /** Says what is inside while it is closed. */
  summary?: string;
  initiallyOpen?: boolean;
  /** Opens it, as when a field inside has an error. */
  forceOpen?: boolean;
  children: ReactNode;
}

export function Disclosure({
  title,
  summary,
  initiallyOpen = false,
  forceOpen,
  children,
}: DisclosureProps): ReactElement {
  const [isOpen, setOpen] = useState(initiallyOpen);
  if (forceOpen && !isOpen) setOpen(true);

  return (
    <Column>
      <Touchable label={title} aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Row>
          <Column gap="none" fill>
            <Text variant="strong">{title}</Text>
            {summary && !isOpen ? (
              <Text variant="caption" color="secondary">
                {summary}
              </Text>
            ) : null}
          </Column>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="accent" />
        </Row>
      </Touchable>
      {isOpen && <Column gap="lg">{children}</Column>}
    </Column>
  );
}
