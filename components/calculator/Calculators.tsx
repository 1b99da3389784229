import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';

import { ManyChips } from '@/components/ui/ManyChips';
import { PageBody } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import { Stats } from '@/components/ui/Stats';
import { useLook } from '@/context/look';
import { useChoices } from '@/hooks/useChoices';
import { useLatest } from '@/hooks/useLatest';
import { useSaveButton } from '@/hooks/useSaveButton';
import type { Calculator, Example } from '@/lib/calculators/calculator';
import { LAST_USED } from '@/lib/calculators/choices';
import { listingOf, type CalculatorTool } from '@/lib/calculators/directory';
import { readingOf } from '@/lib/calculators/reading';
import { asTyped } from '@/lib/calculators/work';
import { detailsFrom } from '@/lib/records/entry';

import { Examples } from './Examples';
import { Assumptions, JobForm } from './Form';
import { Marks } from './Marks';
import { PinnedAnswer } from './PinnedAnswer';
import { Result } from './Result';
import { useCalculation } from './useCalculation';

type Props = { tool: CalculatorTool; calculators: readonly Calculator[] };
type Link = { calculator?: string; angle?: string };

/** How far below the top of its card the answer starts. */
const ANSWER_INSET = 44;

function Workbench({ tool, calculators, link }: Props & { link: Link }): ReactNode {
  const { tw } = useLook();
  const [lastUsed, remember] = useChoices(LAST_USED);
  const find = (id?: string): Calculator | undefined => calculators.find((each) => each.id === id);
  const [openId, setOpenId] = useState(find(link.calculator)?.id ?? lastUsed[tool]);
  const calculator = find(openId) ?? calculators[0];
  const calculation = useCalculation(calculator);
  const { mode, outcome } = calculation;
  useSaveButton(() => readingOf(calculator, mode, calculation));

  const followLink = useLatest(() => {
    if (link.calculator !== calculator.id) return;
    remember({ [tool]: calculator.id });
    const withAngle = calculator.modes.find(({ fields }) => 'angle' in fields);
    if (withAngle && link.angle)
      calculation.choose({ mode: withAngle.id, typed: { angle: asTyped(link.angle, calculation.notation) } });
  });
  useLayoutEffect(followLink, [followLink]);

  const isPastFirstFrame = useDeferredValue(true, false);
  const page = useRef<ScrollView>(null);
  const answerY = useRef(Infinity);
  const [isAnswerHidden, setAnswerHidden] = useState(false);

  function showExample(example: Example): void {
    calculation.tryExample(example);
    Keyboard.dismiss();
    page.current?.scrollTo({ y: 0 });
  }

  return (
    <View style={tw('flex-1')}>
      <PageBody
        ref={page}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setAnswerHidden(nativeEvent.contentOffset.y > answerY.current)}
      >
        <ManyChips
          title="All calculators"
          label="Calculator"
          options={calculators.map(({ id }) => ({
            value: id,
            label: listingOf(id).name,
            icon: listingOf(id).icon,
          }))}
          value={calculator.id}
          onChange={(id) => {
            setOpenId(id);
            remember({ [tool]: id });
          }}
        />
        {calculator.modes.length > 1 && (
          <Segments
            label="Method"
            options={calculator.modes.map(({ id, label }) => ({ value: id, label }))}
            value={mode.id}
            onChange={(id) => calculation.choose({ mode: id })}
          />
        )}
        <View
          key={calculator.id}
          style={tw('gap-3')}
          onLayout={({ nativeEvent }) => {
            answerY.current = nativeEvent.layout.y + ANSWER_INSET;
          }}
        >
          <Result mode={mode} outcome={outcome} />
          <JobForm calculation={calculation} />
        </View>
        {!outcome.kind && outcome.stats && <Stats stats={detailsFrom(outcome.stats)} />}
        {!outcome.kind && outcome.marks && <Marks marks={outcome.marks} />}
        {isPastFirstFrame && (
          <>
            <Examples examples={mode.examples} system={calculation.notation.system} onPick={showExample} />
            <Assumptions calculation={calculation} />
          </>
        )}
      </PageBody>
      {isAnswerHidden && <PinnedAnswer outcome={outcome} />}
    </View>
  );
}

/** A tool made of calculators. `?calculator=mitre&angle=135` opens one, filled in. */
export function Calculators(props: Props): ReactNode {
  const { calculator, angle } = useLocalSearchParams<Link>();
  return <Workbench key={[calculator, angle].join()} link={{ calculator, angle }} {...props} />;
}
