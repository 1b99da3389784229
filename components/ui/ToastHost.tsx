import { useEffect, useId, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useStore } from 'zustand';

import { useLook } from '@/context/look';
import { useToaster } from '@/context/toast';
import type { Toast } from '@/lib/toaster';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Tinted } from './Tinted';

function ToastCard({ toast }: { toast: Toast }): ReactNode {
  const { tw } = useLook();
  const { dismiss } = useToaster();
  const { message, isFailure, action } = toast;
  useEffect(() => AccessibilityInfo.announceForAccessibility(toast.message), [toast]);
  return (
    // Raised clear of the main action at the foot of most tools.
    <View style={tw('pointer-events-box-none absolute inset-x-4 bottom-23 items-center')}>
      <View
        testID="toast"
        style={tw(
          'min-h-12 max-w-full flex-row items-center gap-2 rounded-3xl bg-card pl-4 shadow-lg',
          !action && 'pr-5',
        )}
      >
        <Icon name={isFailure ? 'alert-circle' : 'checkmark-circle'} tone={isFailure ? 'danger' : 'good'} />
        <Text kind="strong" style={tw('shrink py-2.5')}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            fill="plain"
            size="small"
            onPress={() => {
              dismiss();
              action.run();
            }}
          />
        )}
      </View>
    </View>
  );
}

export function ToastHost(): ReactNode {
  const id = useId();
  const { scheme } = useLook();
  const toaster = useToaster();
  const toast = useStore(toaster, (state) => (state.hosts.at(-1) === id ? state.toast : null));
  useEffect(() => toaster.addHost(id), [toaster, id]);
  return (
    toast && (
      <Tinted scheme={scheme === 'light' ? 'dark' : 'light'}>
        <ToastCard toast={toast} />
      </Tinted>
    )
  );
}
