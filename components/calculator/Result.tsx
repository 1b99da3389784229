import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Readout } from '@/components/tool/Readout';
import { FittedQuantity } from '@/components/ui/FittedQuantity';
import { GradientCard } from '@/components/ui/GradientCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useFontScale } from '@/hooks/useFontScale';
import { DIAGRAM_SIZE, type Mode } from '@/lib/calculators/calculator';
import type { Outcome } from '@/lib/calculators/work';

import { Sketch } from './Sketch';

/** The page's gutters and the card's padding. */
const MARGINS = 76;
/** What a character of the answer needs, at its smallest. */
const CHARACTER_WIDTH = 12;

/** The number and symbol of each line. Feet get a line of their own, which leaves the inches large enough to read. */
const linesOf = (answer: string): string[][] =>
  answer.match(/.+ ft |.+/g)!.map((line) => line.split(/ (?=\S+ ?$)/));

/** Lets a line break fall neither before a unit nor after the equals sign. */
const keptTogether = (working: string): string => working.replace(/(\d(?= \w)|=|US) /g, '$1\u00a0');

/** The answer beside its diagram. It sits above the fields, where the keyboard cannot hide it. */
export function Result({ mode, outcome }: { mode: Mode; outcome: Outcome }): ReactNode {
  const { tw } = useLook();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const solution = outcome.kind ? null : outcome;
  const answer = solution?.answer.text ?? null;
  const lines = linesOf(answer ?? '–');
  const room = width - MARGINS - DIAGRAM_SIZE.width;
  const isStacked = fontScale > 1.3;
  // A number that wrapped would read as two, so the diagram gives way to a long one.
  const isLong = lines.some((line) => line.join(' ').length * CHARACTER_WIDTH > room);
  return (
    <GradientCard eyebrow={mode.finds}>
      <View style={tw('min-h-20 gap-2', !isStacked && 'flex-row')}>
        <View style={tw(!isStacked && '-mt-1 flex-1')}>
          <Readout value={answer}>
            {lines.map(([number, symbol = ''], place) => (
              <View key={place} style={tw(place > 0 && '-mt-2')}>
                <FittedQuantity
                  number={number.replaceAll(' ', '\u00a0')}
                  symbol={symbol}
                  inset={MARGINS + (isStacked || isLong ? 0 : DIAGRAM_SIZE.width)}
                />
              </View>
            ))}
          </Readout>
          {solution?.caption !== undefined && (
            <Text kind="small" tone="white">
              {solution.caption}
            </Text>
          )}
        </View>
        {(isStacked || !isLong) && (
          <View style={tw(isStacked ? 'items-center' : '-mr-1 -mt-6')}>
            <Sketch diagram={mode.diagram} scale={isStacked ? 1.4 : 1} />
          </View>
        )}
      </View>
      {/* Room for two lines, so that the fields stand still while they are typed in. */}
      <View style={tw('-mb-2 min-h-12 flex-row items-center gap-2 border-t border-white/20 pt-2')}>
        {outcome.kind === 'problem' && <Icon name="alert-circle" tone="white" />}
        <Text
          testID="working"
          kind="small"
          tone="white"
          aria-live={outcome.kind === 'problem' ? 'polite' : 'off'}
          style={tw('flex-1')}
        >
          {outcome.kind ? outcome.message : keptTogether(outcome.working)}
          {outcome.kind === 'waiting' && ', or try an example'}
        </Text>
      </View>
    </GradientCard>
  );
}
