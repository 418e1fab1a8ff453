import type { ReactElement, ReactNode } from 'react';
import { Button, type Action } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Row>
        <Column fill>
          <Text variant="section" role="heading" aria-level={2}>
            {title}
          </Text>
        </Column>
        {action && <Button {...action} variant="ghost" compact />}
      </Row>
      {children}
    </Column>
  );
}
