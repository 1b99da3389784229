import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FittedQuantity } from '@/components/ui/FittedQuantity';
import { GradientCard } from '@/components/ui/GradientCard';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { Tinted } from '@/components/ui/Tinted';
import { toolById } from '@/constants/catalogue';
import { useLook } from '@/context/look';
import { useNumbers } from '@/hooks/useNumbers';
import { formatNumber, withSymbol } from '@/lib/numbers/format';
import { titleOf } from '@/lib/units';
import type { Answer } from '@/lib/units/question';
import { restate } from '@/lib/units/restate';

/** The page's gutters, the card's padding and the arrow. */
const RESULT_INSET = 100;

type RowProps = { answer: Answer; isFirst: boolean; isAlone: boolean };

function AnswerRow({ answer, isFirst, isAlone }: RowProps): ReactNode {
  const { tw } = useLook();
  const { mark } = useNumbers();
  const { from, to, value, result, text, given } = answer;
  const number = formatNumber(result, mark);
  const inParts = restate(value, from.id, to.id, mark);
  const params = { id: 'converter', value: text, from: from.id, to: to.id };
  return (
    <Tappable
      label={`${given} is ${withSymbol(number, to.symbol)}${inParts ? `, or ${inParts}` : ''}`}
      accessibilityHint="Opens the unit converter"
      style={tw('flex-row items-center gap-2', !isFirst && 'mt-1 border-t border-white/20 pt-3')}
      onPress={() => router.navigate({ pathname: '/tools/[id]', params })}
    >
      <View style={tw('flex-1')}>
        <Text kind="heading" tone="white">{`${given} =`}</Text>
        <View testID={isFirst ? 'search-answer' : undefined}>
          <FittedQuantity number={number} symbol={to.symbol} inset={RESULT_INSET} />
        </View>
        {inParts !== null && inParts !== given && (
          <Text kind="heading" tone="white">
            {inParts}
          </Text>
        )}
        <Text kind="small" tone="white">
          {isAlone ? 'Open in the converter' : `${titleOf(from)} to ${to.name}`}
        </Text>
      </View>
      <Icon name="chevron-forward" tone="white" />
    </Tappable>
  );
}

/** The answer to a typed conversion, or one for each meaning of a word such as "cup". */
export function Answers({ answers }: { answers: Answer[] }): ReactNode {
  const { name } = answers[0].to.category;
  const isAlone = answers.length === 1;
  return (
    <Tinted hue={toolById('converter').hue}>
      <GradientCard eyebrow={isAlone ? name : `${name} · which do you mean?`}>
        {answers.map((answer, place) => (
          <AnswerRow key={place} answer={answer} isFirst={place === 0} isAlone={isAlone} />
        ))}
      </GradientCard>
    </Tinted>
  );
}
