import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Readout } from '@/components/tool/Readout';
import { IconButton } from '@/components/ui/Button';
import { FittedQuantity } from '@/components/ui/FittedQuantity';
import { GradientCard } from '@/components/ui/GradientCard';
import { NumberField } from '@/components/ui/NumberField';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useNumbers } from '@/hooks/useNumbers';
import { useSaveButton } from '@/hooks/useSaveButton';
import { formatNumber, withSymbol } from '@/lib/numbers/format';
import { unitById, type CategoryId } from '@/lib/units';

import type { Request, Side } from './memory';
import { outcomeOf, readingOf } from './outcome';
import { UnitButton } from './UnitButton';

const HINTS: Partial<Record<CategoryId, string>> = {
  length: `Also takes 3/4, 5'\u00a03\u00a07/16" or 24 + 15`,
  mass: 'Also takes 3/4, 3 lb 4 oz or 24 + 15',
  temperature: 'Also takes -4 or 350 F',
  time: 'Also takes 3/4, 1 h 20 min or 24 + 15',
};

/** The page's gutters and the card's padding. */
const RESULT_INSET = 74;

type Props = {
  request: Request;
  onType: (text: string) => void;
  onSwap: () => void;
  onPick: (side: Side) => void;
};

/** The amount above, the result below, and the swap button on the line between them. */
export function PairCard({ request, onType, onSwap, onPick }: Props): ReactNode {
  const { tw } = useLook();
  const { mark } = useNumbers();
  const { text, from, to } = request;
  const { amount, result, inParts } = outcomeOf(request, mark);
  const { name, symbol, category } = unitById(to);
  const number = result === null ? null : formatNumber(result, mark);
  const prompt = amount.kind === 'empty' ? 'Enter an amount above' : 'Check the amount above';
  useSaveButton(() => readingOf(request, mark));

  return (
    <View style={tw('rounded-3xl border border-outline bg-card')}>
      <View style={tw('px-4 pt-4')}>
        <NumberField
          testID="value"
          label={`From ${unitById(from).name}`}
          placeholder="Amount"
          selectTextOnFocus
          clearButtonMode="while-editing"
          value={text}
          onChangeText={onType}
          amount={amount}
          hint={HINTS[category.id] ?? 'Also takes 3/4, 1 1/2 or 24 + 15'}
          accessory={<UnitButton side="from" unit={from} onPick={onPick} />}
        />
      </View>
      <IconButton
        round
        label="Swap units"
        icon="swap-vertical"
        fill="solid"
        style={tw('z-10 -mb-6 mr-5 h-12 w-12 self-end border-[3px] border-card')}
        onPress={onSwap}
      />
      <GradientCard eyebrow={`To ${name}`}>
        <View>
          <Readout value={number && withSymbol(number, symbol)}>
            <FittedQuantity number={number ?? '–'} symbol={number ? symbol : ''} inset={RESULT_INSET} />
          </Readout>
          <View style={tw('-mb-1 flex-row items-center gap-2')}>
            <Text kind={inParts ? 'heading' : 'small'} tone="white" tabular style={tw('flex-1')}>
              {inParts ?? (number ? 'Tap the result to copy it' : prompt)}
            </Text>
            <UnitButton side="to" unit={to} onPick={onPick} />
          </View>
        </View>
      </GradientCard>
    </View>
  );
}
