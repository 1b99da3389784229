import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Missing } from '@/components/ui/Missing';
import { findTool } from '@/constants/catalogue';
import { ToolScreen } from '@/tools/ToolScreen';

export default function ToolRoute(): ReactNode {
  const tool = findTool(useLocalSearchParams<{ id: string }>().id);
  return tool ? <ToolScreen key={tool.id} tool={tool} /> : <Missing />;
}
