import type { ReactNode } from 'react';

import { goBack } from '@/components/ui/go-back';
import { Page } from '@/components/ui/Page';
import { Placard } from '@/components/ui/Placard';
import { Tinted } from '@/components/ui/Tinted';
import type { Tool } from '@/constants/catalogue';
import { useHardware } from '@/context/device';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { availabilityOf, UNSUPPORTED } from '@/lib/availability';

import { CrashBoundary } from './CrashBoundary';
import { PermissionGate } from './PermissionGate';

type Props = { tool: Tool; children: ReactNode };

function Running({ tool, children }: Props): ReactNode {
  useKeepAwake(tool.keepsAwake === true);
  return children;
}

function Gates({ tool, children }: Props): ReactNode {
  const { reason } = availabilityOf(tool, useHardware());
  if (reason) {
    const action = { label: 'Choose another tool', onPress: () => goBack() };
    return <Placard icon={tool.icon} title={UNSUPPORTED} hint={reason} action={action} />;
  }
  const running = <Running tool={tool}>{children}</Running>;
  return tool.permission ? <PermissionGate permission={tool.permission}>{running}</PermissionGate> : running;
}

type PageProps = Props & { header: ReactNode; buttonsAfterTitle?: number };

/** A page in a tool's accent, whose body runs only with the hardware and permission that the tool needs. */
export function ToolPage({ tool, header, buttonsAfterTitle = 0, children }: PageProps): ReactNode {
  return (
    <Tinted hue={tool.hue}>
      <Page header={header} toastAt={{ buttonsAfterTitle }}>
        <CrashBoundary>
          <Gates tool={tool}>{children}</Gates>
        </CrashBoundary>
      </Page>
    </Tinted>
  );
}
