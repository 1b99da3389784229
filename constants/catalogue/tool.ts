import type { Hue } from '@/constants/colours/accents';
import type { Hardware, Permission } from '@/constants/hardware';
import type { IconName } from '@/constants/icons';

export const GROUPS = ['Measure', 'Calculate', 'Light', 'Inspect', 'Navigate', 'Time'] as const;

export type Group = (typeof GROUPS)[number];

export type ToolRow = {
  name: string;
  group: Group;
  /** One short line for the tile. */
  summary: string;
  icon: IconName;
  hue: Hue;
  /** Everyday words that search should find it by. */
  words: string;
  /** All of this hardware must be there. */
  requires?: readonly Hardware[];
  /** At least one of these must be there. */
  requiresOneOf?: readonly Hardware[];
  /** Asked for before anything shows. A tool that needs one only in part puts that part in a PermissionGate. */
  permission?: Permission;
  isEstimate?: boolean;
  calibratable?: boolean;
  /** Puts Save in the header. The tool supplies the reading through `useSaveButton`. */
  saves?: boolean;
  keepsAwake?: boolean;
};
