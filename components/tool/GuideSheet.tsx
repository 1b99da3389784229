import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';

import { Steps } from './Steps';

export type Guide = { steps: readonly string[]; trust: string };

export function GuideSheet({ guide, onClose }: { guide: Guide; onClose: () => void }): ReactNode {
  return (
    <Sheet title="How to use" onClose={onClose}>
      <Steps steps={guide.steps} />
      <Notice title="How far to trust it">{guide.trust}</Notice>
    </Sheet>
  );
}
