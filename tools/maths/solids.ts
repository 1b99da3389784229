import { defineMode, type Calculator, type Solution } from '@/lib/calculators/calculator';
import { lengthField } from '@/lib/calculators/fields';
import type { Printer } from '@/lib/calculators/printer';
import { LIQUID, LONG } from '@/lib/calculators/systems';

function solidOf(volume: number, surface: number, sum: string, print: Printer): Solution {
  const answer = print.volume(volume);
  return {
    answer,
    caption: `or ${print.quantity(volume, LIQUID, 1).text}`,
    working: `${sum} = ${answer.text}`,
    stats: { 'Surface area': print.area(surface).text },
  };
}

const cuboid = defineMode({
  id: 'sides',
  label: 'Sides',
  finds: 'Volume',
  diagram: {
    shape: 'M22 34L52 10H126V60L96 84H22Z',
    lines: 'M22 34H96V84M96 34L126 10',
    labels: [
      ['Height', 10, 59, -90],
      ['Length', 59, 96],
      ['Width', 119, 81, -39],
    ],
  },
  fields: { length: lengthField('Length'), width: lengthField('Width'), height: lengthField('Height') },
  examples: [
    { label: 'Raised bed', inputs: { length: [2.4, 8], width: [1.2, 4], height: [0.3, 1] } },
    {
      label: 'Fish tank',
      inputs: { length: ['80 cm', '30"'], width: ['35 cm', '12"'], height: ['40 cm', '18"'] },
    },
  ],
  solve: ({ length, width, height }, print, given) =>
    solidOf(
      length * width * height,
      2 * (length * width + width * height + height * length),
      `${given.length} × ${given.width} × ${given.height}`,
      print,
    ),
});

const drum = defineMode({
  id: 'diameter',
  label: 'Diameter',
  finds: 'Volume',
  diagram: {
    shape: 'M50 30a38 11 0 0 1 76 0V88a38 11 0 0 1-76 0Z',
    lines: 'M50 30a38 11 0 0 0 76 0',
    dashes: 'M50 30H126',
    labels: [
      ['Diameter', 88, 8],
      ['Height', 38, 60, -90],
    ],
  },
  fields: { diameter: lengthField('Diameter'), height: lengthField('Height') },
  examples: [
    { label: 'Water butt', inputs: { diameter: [0.55, '22"'], height: [0.9, 3] } },
    { label: 'Paddling pool', inputs: { diameter: [2.4, 8], height: [0.5, '20"'] } },
  ],
  solve({ diameter, height }, print, given) {
    const end = Math.PI * (diameter / 2) ** 2;
    return solidOf(
      end * height,
      2 * end + Math.PI * diameter * height,
      `π × (${given.diameter} ÷ 2)² × ${given.height}`,
      print,
    );
  },
});

export const box: Calculator = { id: 'box', unit: LONG, modes: [cuboid] };
export const cylinder: Calculator = { id: 'cylinder', unit: LONG, modes: [drum] };
