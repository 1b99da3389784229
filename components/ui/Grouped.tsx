import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { thousandsOf } from '@/lib/numbers/format';

/** As a share of the font size. */
export const THOUSANDS_GAP = 0.22;

/** A number inside a `Text`, with its thousands set apart. The gaps are not characters, so none can be misread. */
export function Grouped({ number, fontSize }: { number: string; fontSize: number }): ReactNode {
  const groups = thousandsOf(number);
  if (groups.length === 1) return number;
  return groups.map((group, place) => (
    <Fragment key={place}>
      {place > 0 && <View style={{ width: fontSize * THOUSANDS_GAP, height: 1 }} />}
      {group}
    </Fragment>
  ));
}
