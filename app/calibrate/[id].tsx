import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ToolPage } from '@/components/tool/ToolPage';
import { Missing } from '@/components/ui/Missing';
import { PageHeader } from '@/components/ui/PageHeader';
import { findTool } from '@/constants/catalogue';
import { TOOL_MODULES } from '@/tools/modules';

export default function CalibrationRoute(): ReactNode {
  const tool = findTool(useLocalSearchParams<{ id: string }>().id);
  if (!tool) return <Missing />;
  const { Calibration } = TOOL_MODULES[tool.id]();
  if (!Calibration) return <Missing />;
  return (
    <ToolPage
      key={tool.id}
      tool={tool}
      header={<PageHeader title={`Calibrate ${tool.name.toLowerCase()}`} />}
    >
      <Calibration />
    </ToolPage>
  );
}
