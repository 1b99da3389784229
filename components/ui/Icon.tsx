import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColourRole } from '@/constants/colours/palette';
import { DRAWN_ICONS, type IconName } from '@/constants/icons';
import { useLook } from '@/context/look';

type Props = { name: IconName; size?: number; tone?: ColourRole };

const isDrawn = (name: IconName): name is keyof typeof DRAWN_ICONS => name in DRAWN_ICONS;

export function Icon({ name, size = 20, tone = 'secondary' }: Props): ReactNode {
  const { tw, colours } = useLook();
  // The font is loaded at launch, so the library's own two wrappers round this Text would only cost time.
  if (!isDrawn(name)) {
    return (
      <Text
        aria-hidden
        selectable={false}
        allowFontScaling={false}
        style={tw(`font-icon text-[${size}px] text-${tone}`)}
      >
        {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
      </Text>
    );
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={DRAWN_ICONS[name]}
        fill="none"
        stroke={colours[tone]}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
