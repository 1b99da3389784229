import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { MARK } from '@/constants/icons';
import { useLook } from '@/context/look';

export function BrandMark(): ReactNode {
  const { colours } = useLook();
  return (
    <Svg aria-hidden width={34} height={34} viewBox="0 0 34 34">
      <Rect width={34} height={34} rx={10} fill={colours.accent} />
      <Path d={MARK} fill={colours.onAccent} fillRule="evenodd" />
    </Svg>
  );
}
