import { useState, type ReactNode } from 'react';

import { useHeldPicture } from '@/components/picture/useHeldPicture';
import { Notice } from '@/components/ui/Notice';
import { PageBody } from '@/components/ui/Page';

import { Capture } from './Capture';
import { Recognition } from './Recognition';
import { useGivenPicture } from './useGivenPicture';

export function TextReader(): ReactNode {
  const given = useGivenPicture();
  const [isDoneWithGiven, setIsDoneWithGiven] = useState(false);
  const [taken, setTaken] = useHeldPicture();

  function startAgain(): void {
    setIsDoneWithGiven(true);
    setTaken(null);
  }

  const otherwise = isDoneWithGiven ? 'none' : given;
  const source = taken ? { uri: taken.uri, isInNotebook: false } : otherwise;
  if (source === 'looking') return null;
  return (
    <PageBody>
      {source === 'gone' && <Notice>That picture is no longer here. Take or pick another.</Notice>}
      {typeof source === 'string' ? (
        <Capture onPicture={setTaken} />
      ) : (
        <Recognition key={source.uri} source={source} onDone={startAgain} />
      )}
    </PageBody>
  );
}
