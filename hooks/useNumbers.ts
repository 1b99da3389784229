import { useMemo } from 'react';

import { useDevice } from '@/context/device';
import type { DecimalMark } from '@/lib/device/system';
import { readAmount, type Amount, type AmountRules } from '@/lib/numbers/amount';
import { formatFixed, formatRounded } from '@/lib/numbers/format';

export type Numbers = {
  mark: DecimalMark;
  read: (text: string, rules: AmountRules) => Amount;
  fixed: (value: number, decimals: number) => string;
  rounded: (value: number, decimals: number) => string;
};

/** Reading and printing with the phone's own decimal mark. */
export function useNumbers(): Numbers {
  const mark = useDevice().info.decimalMark;
  return useMemo(
    () => ({
      mark,
      read: (text, rules) => readAmount(text, rules, mark),
      fixed: (value, decimals) => formatFixed(value, decimals, mark),
      rounded: (value, decimals) => formatRounded(value, decimals, mark),
    }),
    [mark],
  );
}
