import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PageHeader, PageTitle } from '@/components/ui/PageHeader';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Tool } from '@/constants/catalogue';
import { useLook } from '@/context/look';

import { StarButton } from './StarButton';

type Props = { tool: Tool; onGuide: () => void; onSave: () => void };

/** The star, and Calibrate and Save where the tool has them. */
export const countButtons = ({ calibratable, saves }: Tool): number =>
  [true, calibratable, saves].filter(Boolean).length;

export function ToolHeader({ tool, onGuide, onSave }: Props): ReactNode {
  const { tw } = useLook();
  const title = (
    <>
      <PageTitle>{tool.name}</PageTitle>
      {/* It reaches up over the title, which makes it a full-size target without a taller header. */}
      <Tappable
        label="How to use"
        onPress={onGuide}
        style={tw('-mt-6 flex-row flex-wrap items-center gap-x-1 pt-6')}
      >
        {tool.isEstimate && <Badge maxFontSizeMultiplier={1.3}>Estimate</Badge>}
        <Text kind="badge" tone="quiet" maxFontSizeMultiplier={1.3}>
          <Icon name="help-circle-outline" size={13} tone="quiet" /> How to use
        </Text>
      </Tappable>
    </>
  );
  return (
    <PageHeader title={title}>
      <StarButton tool={tool} />
      {tool.calibratable && (
        <IconButton
          label="Calibrate"
          icon="locate-outline"
          onPress={() => router.navigate(`/calibrate/${tool.id}`)}
        />
      )}
      {tool.saves && <IconButton label="Save" icon="save-outline" fill="solid" onPress={onSave} />}
    </PageHeader>
  );
}
