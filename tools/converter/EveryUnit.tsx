import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Grouped } from '@/components/ui/Grouped';
import { Tappable } from '@/components/ui/Tappable';
import { SectionLabel, Text } from '@/components/ui/Text';
import { TEXT_KINDS } from '@/constants/typography';
import { useLook } from '@/context/look';
import { useColumns } from '@/hooks/useColumns';
import { useCopy } from '@/hooks/useCopy';
import { useNumbers } from '@/hooks/useNumbers';
import { formatNumber, withSymbol } from '@/lib/numbers/format';
import { convertChecked, unitsOf, type Unit } from '@/lib/units';

import { categoryOf, type Request } from './memory';
import { outcomeOf } from './outcome';

const DIGITS = 7;
/** Longer numbers are set smaller, to stay on one line on a small phone. */
const ROOMY_LENGTH = 11;
/** In less, a long number would wrap and read as two. */
const WIDTH_FOR_TWO = 320;

type CellProps = { unit: Unit; number: string | null; isResult: boolean };

function Cell({ unit: { name, symbol }, number, isResult }: CellProps): ReactNode {
  const { tw } = useLook();
  const copy = useCopy();
  const fill = isResult ? 'border-accent/40 bg-accentWash' : 'border-outline bg-card';
  const kind = number && number.length > ROOMY_LENGTH ? 'strong' : 'heading';
  return (
    <Tappable
      label={`${number ?? 'No amount in'} ${name}`}
      accessibilityHint="Copies it"
      style={tw('grow rounded-2xl border px-3 py-2.5', fill)}
      onPress={() => number && copy(withSymbol(number, symbol))}
    >
      <Text kind={kind} tone={isResult ? 'accentInk' : 'ink'} tabular>
        <Grouped number={number ?? '–'} fontSize={TEXT_KINDS[kind].size} />
      </Text>
      <Text kind="caption">{symbol === name ? name : `${symbol} · ${name}`}</Text>
    </Tappable>
  );
}

/** The amount in each unit of its category. */
export function EveryUnit({ request }: { request: Request }): ReactNode {
  const { tw } = useLook();
  const { mark } = useNumbers();
  const slot = tw(`w-[${(100 / useColumns(WIDTH_FOR_TWO)).toFixed(2)}%] p-1`);
  const { amount } = outcomeOf(request, mark);

  function numberIn({ id }: Unit): string | null {
    const conversion = amount.kind === 'value' ? convertChecked(amount.value, request.from, id) : amount;
    return conversion.kind === 'value' ? formatNumber(conversion.value, mark, DIGITS) : null;
  }

  return (
    <View testID="every-unit" style={tw('gap-2 pt-2')}>
      <SectionLabel>In every unit</SectionLabel>
      <View style={tw('-m-1 flex-row flex-wrap')}>
        {unitsOf(categoryOf(request.from)).map((unit) => (
          <View key={unit.id} style={slot}>
            <Cell unit={unit} number={numberIn(unit)} isResult={unit.id === request.to} />
          </View>
        ))}
      </View>
    </View>
  );
}
