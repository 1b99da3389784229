import { concrete } from './concrete';
import { paint } from './paint';
import { tiles } from './tiles';

export const MATERIALS = [paint, tiles, concrete];
