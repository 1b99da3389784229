import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { useLook } from '@/context/look';

import { ExtraKeys, KeyTargetContext, type KeyTarget } from './ExtraKeys';
import { ToastHost } from './ToastHost';

/** The part of a page or sheet that the keyboard leaves free, with the toast and the extra number keys. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useLook();
  const [keyTarget] = useState(() => createStore<KeyTarget | null>(() => null));
  return (
    <KeyTargetContext value={keyTarget}>
      <KeyboardAvoidingView behavior="padding" style={tw('pointer-events-box-none flex-1')}>
        <View style={tw('pointer-events-box-none flex-1')}>
          {children}
          <ToastHost />
        </View>
        <ExtraKeys />
      </KeyboardAvoidingView>
    </KeyTargetContext>
  );
}
