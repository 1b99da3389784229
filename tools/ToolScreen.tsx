import type { ReactNode } from 'react';

import { ToolFrame } from '@/components/tool/ToolFrame';
import type { Tool } from '@/constants/catalogue';

import { TOOL_MODULES } from './modules';

export function ToolScreen({ tool }: { tool: Tool }): ReactNode {
  const { Body, guide } = TOOL_MODULES[tool.id]();
  return (
    <ToolFrame tool={tool} guide={guide}>
      <Body />
    </ToolFrame>
  );
}
