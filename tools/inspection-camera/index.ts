import type { Guide } from '@/components/tool/GuideSheet';

export { InspectionCamera as Body } from './InspectionCamera';

export const guide: Guide = {
  steps: [
    'Switch on the torch, aim and tap Snapshot. Each one goes straight to the notebook.',
    'Where you cannot see the screen, choose a delay. The phone beeps each second, and higher for the last three.',
    'Hold still until the long high note, which means that the picture is saved. A low note means that it is not.',
    'Tap the small picture to enlarge it, add a note or read its text.',
  ],
  trust:
    'A lens cannot focus much closer than a hand’s width, and the torch glares on shiny labels, so take a second snapshot at a slant. Keep the phone clear of live wiring and of hot or moving parts.',
};
