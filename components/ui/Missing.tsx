import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Page } from './Page';
import { PageHeader } from './PageHeader';
import { Placard } from './Placard';

/** The page for a link that leads nowhere. */
export function Missing(): ReactNode {
  return (
    <Page header={<PageHeader title="Not found" />}>
      <Placard
        icon="help-outline"
        title="There is nothing here"
        hint="The link may be mistyped, or lead to something that has been deleted."
        action={{ label: 'Show all tools', onPress: () => router.dismissTo('/') }}
      />
    </Page>
  );
}
