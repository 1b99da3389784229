import type { Solution } from '@/lib/calculators/calculator';
import type { Printer } from '@/lib/calculators/printer';
import { AREA } from '@/lib/calculators/systems';

/** Sheets are measured in millimetres or inches, but sold by the square metre or foot. */
export function areaOf(area: number, sum: string, print: Printer): Solution {
  const answer = print.area(area);
  const asSold = print.quantity(area, AREA);
  return {
    answer,
    caption: asSold.unit === answer.unit ? undefined : `or ${asSold.text}`,
    working: `${sum} = ${answer.text}`,
  };
}
