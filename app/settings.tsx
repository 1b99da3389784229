import type { ReactNode } from 'react';

import { DataRows } from '@/components/settings/DataRows';
import { Preferences } from '@/components/settings/Preferences';
import { Page, PageBody } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { Row, RowGroup } from '@/components/ui/Rows';
import { SectionLabel } from '@/components/ui/Text';
import { Tinted } from '@/components/ui/Tinted';
import { useDevice } from '@/context/device';

const PRIVACY =
  'No ads, account, tracking or network. The camera, microphone, location and sensors run only while their tool is open. ' +
  'Your notebook is left out of backups, so share what you want to keep before you change phones.';

export default function SettingsRoute(): ReactNode {
  const { appVersion, model } = useDevice().info;
  return (
    <Page header={<PageHeader title="Settings" />}>
      <PageBody>
        <SectionLabel>Preferences</SectionLabel>
        <Preferences />
        <SectionLabel>Your data</SectionLabel>
        <DataRows />
        <SectionLabel>About</SectionLabel>
        <RowGroup>
          <Tinted hue="green">
            <Row icon="shield-checkmark-outline" title="Everything stays on this phone" hint={PRIVACY} />
          </Tinted>
          <Row icon="information-circle-outline" title="Version" hint={appVersion} />
          <Row icon="phone-portrait-outline" title="Phone" hint={model ?? 'Unknown model'} />
        </RowGroup>
      </PageBody>
    </Page>
  );
}
