import type { ReactNode } from 'react';

import { CalculatorLinks } from '@/components/calculator/CalculatorLinks';
import { Notice } from '@/components/ui/Notice';
import { useNumbers } from '@/hooks/useNumbers';
import { searchCalculators } from '@/lib/calculators/directory';
import { searchTools } from '@/lib/search';
import { readQuestion } from '@/lib/units/question';

import { Answers } from './Answers';
import { NoMatch } from './NoMatch';
import { TileGrid } from './TileGrid';

type SearchProps = { query: string; onAsk: (query: string) => void };

export function SearchResults({ query, onAsk }: SearchProps): ReactNode {
  const question = readQuestion(query, useNumbers().mark);
  const tools = searchTools(query);
  const listings = searchCalculators(query);
  if (!question && tools.length + listings.length === 0) return <NoMatch query={query} onAsk={onAsk} />;
  return (
    <>
      {question?.kind === 'answers' && <Answers answers={question.answers} />}
      {question?.kind === 'problem' && <Notice title="That does not convert">{question.message}</Notice>}
      {listings.length > 0 && <CalculatorLinks listings={listings} />}
      {tools.length > 0 && <TileGrid title="Tools" tools={tools} />}
    </>
  );
}
