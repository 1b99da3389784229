import { ROWS } from './rows';
import type { ToolRow } from './tool';

export { GROUPS, type Group } from './tool';

export type ToolId = keyof typeof ROWS;
export type Tool = ToolRow & { id: ToolId };

export const TOOL_IDS = Object.keys(ROWS) as ToolId[];

export const CATALOGUE: readonly Tool[] = TOOL_IDS.map((id) => ({ id, ...ROWS[id] }));

/** For an id from outside, such as a link. */
export const findTool = (id: string): Tool | undefined => CATALOGUE.find((tool) => tool.id === id);

export const toolById = (id: ToolId): Tool => CATALOGUE[TOOL_IDS.indexOf(id)];
