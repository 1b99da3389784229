import type { Guide } from '@/components/tool/GuideSheet';

export { Materials as Body } from './Materials';

export const guide: Guide = {
  steps: [
    'Choose paint, tiles or concrete, and type the sizes as you would write them, such as 240 cm or 7′ 10″.',
    'Once the notebook holds a length, Insert puts it in any length field.',
    'Check “Product and allowances” against the tin, box or bag that you mean to buy.',
    'Save keeps the sizes, the working and what to buy.',
  ],
  trust:
    'Amounts are rounded up to whole tins, boxes and bags. The starting figures are typical ones: bare plaster takes more paint, diagonal tiling needs about 15% waste, and concrete mixes differ a little in yield.',
};
