import { router, type Href } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { Card, Divider, ListRow, Section, type IconName } from '@/components/ui';

export interface AccountLink {
  href: Href;
  icon: IconName;
  title: string;
  subtitle: string;
}

export function LinkGroup({ title, links }: { title: string; links: AccountLink[] }): ReactElement {
  return (
    <Section title={title}>
      <Card flush>
        {links.map(({ href, ...row }, index) => (
          <Fragment key={row.title}>
            {index > 0 && <Divider />}
            <ListRow {...row} onPress={() => router.navigate(href)} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
