import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { ShutterRow, SideButton } from '@/components/camera/CameraButtons';
import { Confirm } from '@/components/ui/Confirm';
import { usePush } from '@/hooks/usePush';

type Props = { onSave: () => void; onDiscard: () => void };

/** The choices for a snapshot that could not be saved. Closing the tool would delete it, so that asks first. */
export function Unsaved({ onSave, onDiscard }: Props): ReactNode {
  const navigation = useNavigation();
  const push = usePush();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => {
    setLeaving(data.action);
    // A screen on top can ask to go Home, and would hide the question.
    if (!navigation.isFocused()) router.dismissTo('/tools/inspection-camera');
  });
  return (
    <>
      <ShutterRow label="Save again" onPress={onSave}>
        <SideButton label="Discard" icon="trash-outline" onPress={onDiscard} />
        <SideButton label="Notebook" icon="book-outline" onPress={() => push('/notebook')} />
      </ShutterRow>
      {leaving && (
        <Confirm
          title="Discard this snapshot?"
          message="It is not in the notebook, so leaving deletes it."
          action="Discard"
          destructive
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </>
  );
}
