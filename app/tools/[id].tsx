import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ToolFrame } from '@/components/tool/ToolFrame';
import { Missing } from '@/components/ui/Missing';
import { findTool } from '@/constants/catalogue';
import { TOOL_MODULES } from '@/tools/modules';

export default function ToolRoute(): ReactNode {
  const tool = findTool(useLocalSearchParams<{ id: string }>().id);
  if (!tool) return <Missing />;
  const { Body, guide } = TOOL_MODULES[tool.id]();
  return (
    <ToolFrame key={tool.id} tool={tool} guide={guide}>
      <Body />
    </ToolFrame>
  );
}
