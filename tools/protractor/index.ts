import type { Guide } from '@/components/tool/GuideSheet';

export { Protractor as Body } from './Protractor';

export const guide: Guide = {
  steps: [
    'On screen: put the object’s corner on the middle of the dial, and drag arms A and B along its sides.',
    'Camera: face the corner squarely and freeze the picture. Drag the ring onto the corner, then the arms along its sides. Save keeps both the picture and the arms.',
    'Tilt: set the first surface, then tip the phone onto the second. The reading is how far it turned, and the corner is the supplement.',
    'Mitre saw is the setting for both pieces, on a saw that reads 0° for a square cut.',
  ],
  trust:
    'With care, expect to be within about a degree. A corner seen at a slant looks wider or narrower than it is. Tilt needs the two surfaces to meet along a level line, so it cannot measure from wall to wall.',
};
