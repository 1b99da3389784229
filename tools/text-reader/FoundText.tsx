import { useState, type ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';

import { ShutterRow, SideButton } from '@/components/camera/CameraButtons';
import { Card } from '@/components/ui/Card';
import { Input } from '@/components/ui/Input';
import { SectionLabel, Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useCopy } from '@/hooks/useCopy';
import { useSaveReading } from '@/hooks/useSaveReading';

import { headlineOf } from './headline';
import type { Source } from './useGivenPicture';

const LABEL = 'Recognised text';

/** On iOS, only a text box lets part of its text be selected. On Android, a read-only one does not. */
function Selectable({ children }: { children: string }): ReactNode {
  return Platform.OS === 'ios' ? (
    <Input label={LABEL} multiline readOnly scrollEnabled={false} value={children} />
  ) : (
    <Text testID="recognised-text" tone="ink" selectable>
      {children}
    </Text>
  );
}

type Props = { text: string; source: Source; onDone: () => void };

export function FoundText({ text, source, onDone }: Props): ReactNode {
  const { tw } = useLook();
  const copy = useCopy();
  const saveReading = useSaveReading('text-reader');
  const [canSave, setCanSave] = useState(true);

  async function save(): Promise<void> {
    setCanSave(false);
    const pictureUri = source.isInNotebook ? undefined : source.uri;
    const { kind } = await saveReading({ headline: headlineOf(text), text, pictureUri });
    setCanSave(kind !== 'stored');
  }

  return (
    <>
      <Card tinted style={tw('min-h-48 flex-1 overflow-hidden p-0')}>
        <ScrollView
          nestedScrollEnabled
          tabIndex={0}
          style={tw('absolute inset-0')}
          contentContainerStyle={tw('gap-2 p-4')}
        >
          <SectionLabel>{LABEL}</SectionLabel>
          <Selectable>{text}</Selectable>
        </ScrollView>
      </Card>
      <ShutterRow label="Save to notebook" disabled={!canSave} onPress={() => void save()}>
        <SideButton label="New" icon="camera-outline" onPress={onDone} />
        <SideButton label="Copy" icon="copy-outline" fill="soft" onPress={() => copy(text)} />
      </ShutterRow>
    </>
  );
}
