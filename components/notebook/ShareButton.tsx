import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/Button';

import { ShareSheet, type Shareable } from './ShareSheet';

export function ShareButton(shareable: Shareable): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="Copy or share" icon="share-outline" onPress={() => setIsOpen(true)} />
      {isOpen && <ShareSheet {...shareable} onClose={() => setIsOpen(false)} />}
    </>
  );
}
