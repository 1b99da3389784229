import { useLocalSearchParams } from 'expo-router';
import { useLayoutEffect, useState, type ReactNode } from 'react';

import { ManyChips } from '@/components/ui/ManyChips';
import { PageBody } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import { Stats } from '@/components/ui/Stats';
import { useChoices } from '@/hooks/useChoices';
import { useLatest } from '@/hooks/useLatest';
import { useSaveButton } from '@/hooks/useSaveButton';
import type { Calculator } from '@/lib/calculators/calculator';
import { LAST_USED } from '@/lib/calculators/choices';
import { listingOf, type CalculatorTool } from '@/lib/calculators/directory';
import { readingOf } from '@/lib/calculators/reading';
import { asTyped } from '@/lib/calculators/work';
import { detailsFrom } from '@/lib/records/entry';

import { Examples } from './Examples';
import { Assumptions, JobForm } from './Form';
import { Marks } from './Marks';
import { Result } from './Result';
import { useCalculation } from './useCalculation';

type Props = { tool: CalculatorTool; calculators: readonly Calculator[] };
type Link = { calculator?: string; angle?: string };

function Workbench({ tool, calculators, link }: Props & { link: Link }): ReactNode {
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

  return (
    <PageBody>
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
      <Result mode={mode} outcome={outcome} />
      <JobForm key={calculator.id} calculation={calculation} />
      {!outcome.kind && outcome.stats && <Stats stats={detailsFrom(outcome.stats)} />}
      {!outcome.kind && outcome.marks && <Marks marks={outcome.marks} />}
      <Examples calculation={calculation} />
      <Assumptions calculation={calculation} />
    </PageBody>
  );
}

/** A tool made of calculators. `?calculator=mitre&angle=135` opens one, filled in. */
export function Calculators(props: Props): ReactNode {
  const { calculator, angle } = useLocalSearchParams<Link>();
  return <Workbench key={[calculator, angle].join()} link={{ calculator, angle }} {...props} />;
}
