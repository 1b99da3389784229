import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { useLook } from '@/context/look';

import { Alerts } from './Alerts';
import { ExtraKeys, KeyTargetContext, type KeyTarget } from './ExtraKeys';
import type { ToastPlace } from './ToastCard';

type Props = { toastAt: ToastPlace; children: ReactNode };

/** The part of a page or sheet that the keyboard leaves free, with the alerts and the extra number keys. */
export function AboveKeyboard({ toastAt, children }: Props): ReactNode {
  const { tw } = useLook();
  const [keyTarget] = useState(() => createStore<KeyTarget | null>(() => null));
  return (
    <KeyTargetContext value={keyTarget}>
      <KeyboardAvoidingView behavior="padding" style={tw('pointer-events-box-none flex-1')}>
        <View style={tw('pointer-events-box-none flex-1')}>
          {children}
          <Alerts toastAt={toastAt} />
        </View>
        <ExtraKeys />
      </KeyboardAvoidingView>
    </KeyTargetContext>
  );
}
