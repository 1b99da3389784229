import { useRef, useState, type ReactNode } from 'react';

import type { Tool } from '@/constants/catalogue';
import { useToaster } from '@/context/toast';
import { ReadingSourceContext, type ReadingSource } from '@/hooks/useSaveButton';
import { useSaveReading } from '@/hooks/useSaveReading';

import { GuideSheet, type Guide } from './GuideSheet';
import { countButtons, ToolHeader } from './ToolHeader';
import { ToolPage } from './ToolPage';

type Props = { tool: Tool; guide: Guide; children: ReactNode };

/** The shell round every tool. */
export function ToolFrame({ tool, guide, children }: Props): ReactNode {
  const toaster = useToaster();
  const saveReading = useSaveReading(tool.id);
  const source = useRef<ReadingSource>(null);
  const [showsGuide, setShowsGuide] = useState(false);

  function save(): void {
    const reading = source.current?.() ?? 'Nothing to save yet';
    if (typeof reading === 'string') toaster.warn(reading);
    else void saveReading(reading);
  }

  const header = (
    <>
      <ToolHeader tool={tool} onGuide={() => setShowsGuide(true)} onSave={save} />
      {showsGuide && <GuideSheet guide={guide} onClose={() => setShowsGuide(false)} />}
    </>
  );
  return (
    <ToolPage tool={tool} header={header} buttonsAfterTitle={countButtons(tool)}>
      <ReadingSourceContext value={source}>{children}</ReadingSourceContext>
    </ToolPage>
  );
}
