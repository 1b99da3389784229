import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLook } from '@/context/look';
import { useToaster } from '@/context/toast';
import type { Toast } from '@/lib/toaster';

import { COLUMN } from './column';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A tool or a sheet has controls down to its foot, so its toast lies over the title, clear of the header's buttons. */
export type ToastPlace = 'foot' | { buttonsAfterTitle: number };

type Props = { toast: Toast; at: ToastPlace };

/** A header's margin, and its buttons with their gaps. */
const roomFor = (buttons: number): number => 12 + 48 * buttons;

function Contents({ toast: { message, isFailure, action }, at }: Props): ReactNode {
  const { tw } = useLook();
  const { dismiss } = useToaster();
  const isNarrow = at !== 'foot' && at.buttonsAfterTitle > 1;
  const type = {
    kind: isNarrow ? 'small' : 'strong',
    maxFontSizeMultiplier: at === 'foot' ? 2 : 1.2,
  } as const;
  const words = (
    <Text {...type} tone="ink" numberOfLines={action && 2} style={tw('shrink')}>
      {message}
    </Text>
  );
  const button = action && (
    <Tappable
      label={action.label}
      style={tw('justify-center', isNarrow ? 'flex-1 py-1 pl-3 pr-1' : 'px-3.5')}
      onPress={() => {
        dismiss();
        action.run();
      }}
    >
      {isNarrow && words}
      <Text {...type} tone="accentInk" style={tw('font-700')}>
        {action.label}
      </Text>
    </Tappable>
  );
  if (button && isNarrow) return button;
  return (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={tw(
          'shrink grow flex-row items-center py-1',
          isNarrow ? 'gap-1.5 px-2' : 'gap-2 px-3.5',
          button && 'pr-0',
        )}
        onPress={dismiss}
      >
        {!button && (
          <Icon name={isFailure ? 'alert-circle' : 'checkmark-circle'} tone={isFailure ? 'danger' : 'good'} />
        )}
        {words}
      </Pressable>
      {button}
    </>
  );
}

export function ToastCard({ toast, at }: Props): ReactNode {
  const { tw } = useLook();
  const { top } = useSafeAreaInsets();
  const place =
    at === 'foot'
      ? tw('bottom-4 items-center px-4')
      : { top: top + 6, paddingLeft: roomFor(1), paddingRight: roomFor(at.buttonsAfterTitle) };
  return (
    <View style={[tw(COLUMN, 'pointer-events-box-none absolute'), place]}>
      <View
        testID="toast"
        style={tw(
          'min-h-12 flex-row rounded-2xl bg-card shadow-lg',
          at === 'foot' ? 'max-w-full' : 'max-w-80',
        )}
      >
        <Contents toast={toast} at={at} />
      </View>
    </View>
  );
}
