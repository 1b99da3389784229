import type { Guide } from '@/components/tool/GuideSheet';

export { LinkedConverter as Body } from './Converter';

export const guide: Guide = {
  steps: [
    'Choose what you are measuring, then tap either unit to change it. The search there finds any unit.',
    `Type the amount as you would write it: 1.5, 3/4, 5' 3 7/16", 3 lb 4 oz, or a sum such as 2.4 + 1.15.`,
    'Tap the result, or any figure in the list under it, to copy it.',
    'For a quick answer, type “5 ft 3 in to cm” into the search on the first page.',
  ],
  trust:
    'Each unit has its exact defined size, and the result is rounded to ten digits. Feet and inches are to the nearest 1/16, and ≈ marks a rounded figure. US and UK cups, pints, gallons and tons differ, so check which one you need.',
};
