import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ShutterRow } from '@/components/camera/CameraButtons';
import { ZoomablePicture } from '@/components/picture/ZoomablePicture';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/context/device';
import { useLook } from '@/context/look';

import { FoundText } from './FoundText';
import { inReadingOrder } from './order';
import type { Source } from './useGivenPicture';

type Props = { source: Source; onDone: () => void };

function Outcome({ source, onDone }: Props): ReactNode {
  const { tw, colours } = useLook();
  const { recogniseText } = useDevice();
  const [outcome, setOutcome] = useState<'reading' | 'failed' | { text: string }>('reading');

  const { uri } = source;
  useEffect(() => {
    if (outcome !== 'reading') return;
    recogniseText(uri)
      .then((blocks) => setOutcome({ text: inReadingOrder(blocks) }))
      .catch(() => setOutcome('failed'));
  }, [outcome, recogniseText, uri]);

  if (outcome === 'reading') {
    return (
      <>
        <Card aria-live="polite" style={tw('flex-row items-center justify-center py-6')}>
          <ActivityIndicator aria-label="Reading" color={colours.accent} />
          <Text kind="heading">Reading the text…</Text>
        </Card>
        <ShutterRow label="Cancel" icon="close" fill="soft" onPress={onDone} />
      </>
    );
  }
  if (outcome !== 'failed' && outcome.text)
    return <FoundText text={outcome.text} source={source} onDone={onDone} />;
  return (
    <>
      {outcome === 'failed' ? (
        <Notice
          kind="danger"
          title="Could not read the picture"
          action={{ label: 'Try again', onPress: () => setOutcome('reading') }}
        >
          Text recognition stopped before it had finished.
        </Notice>
      ) : (
        <Notice kind="warning" title="No text found">
          Move closer, hold the phone square on and avoid glare. Only Latin script is read.
        </Notice>
      )}
      <ShutterRow label="New picture" icon="camera-outline" onPress={onDone} />
    </>
  );
}

/** The picture stays in sight, so that the words can be checked against it. */
export function Recognition(props: Props): ReactNode {
  const { tw } = useLook();
  return (
    <>
      <View style={tw('min-h-36 flex-1 overflow-hidden rounded-3xl border border-outline bg-black')}>
        <ZoomablePicture uri={props.source.uri} label="The picture being read" />
      </View>
      <Outcome {...props} />
    </>
  );
}
