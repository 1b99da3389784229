import { circle } from './circle';
import { mitre } from './mitre';
import { percentage } from './percentage';
import { pythagoras } from './pythagoras';
import { ratio } from './ratio';
import { rectangle } from './rectangle';
import { slope } from './slope';
import { box, cylinder } from './solids';
import { spacing } from './spacing';
import { squareness } from './squareness';
import { triangle } from './triangle';

export const MATHS = [
  rectangle,
  circle,
  triangle,
  box,
  cylinder,
  percentage,
  ratio,
  pythagoras,
  spacing,
  mitre,
  slope,
  squareness,
];
