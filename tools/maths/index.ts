export const Body = (): null => null;
export const guide = { steps: [], trust: '' };
