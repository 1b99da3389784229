import type { Tool, ToolId } from '@/constants/catalogue';
import { HARDWARE_NAMES, type Hardware } from '@/constants/hardware';

export const UNSUPPORTED = 'Not supported on this device';

type ToolAvailability = { toolId: ToolId; available: boolean; reason: string | null };

export function availabilityOf(tool: Tool, present: ReadonlySet<Hardware>): ToolAvailability {
  const { requires = [], requiresOneOf = [] } = tool;
  const isAbsent = (hardware: Hardware): boolean => !present.has(hardware);
  const lacking = [...requires.filter(isAbsent), ...(requiresOneOf.every(isAbsent) ? requiresOneOf : [])];
  const available = lacking.length === 0;
  const names = lacking.map((hardware) => HARDWARE_NAMES[hardware]).join(' or ');
  return { toolId: tool.id, available, reason: available ? null : `This device has no ${names}.` };
}
