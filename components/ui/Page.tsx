import type { ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLook } from '@/context/look';

import { AboveKeyboard } from './AboveKeyboard';
import { COLUMN } from './column';
import type { ToastPlace } from './ToastCard';

type Props = { header: ReactNode; plain?: boolean; toastAt?: ToastPlace; children: ReactNode };

/** A whole screen, clear of the system bars and the keyboard. `plain` leaves out the accent line and circles. */
export function Page({ header, plain, toastAt = 'foot', children }: Props): ReactNode {
  const { tw } = useLook();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[
        tw('flex-1 overflow-hidden bg-page'),
        { paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      {!plain && (
        <View style={[tw('pointer-events-none absolute inset-0 overflow-hidden'), { top }]}>
          <View style={tw('absolute -right-18 -top-22 h-60 w-60 rounded-full bg-accentGlow/12')} />
          <View style={tw('absolute -left-18 top-30 h-[190px] w-[190px] rounded-full bg-accentGlow/8')} />
        </View>
      )}
      <AboveKeyboard toastAt={toastAt}>
        <View
          style={[
            tw('bg-bar', plain ? 'border-b border-outline' : 'border-b-2 border-accent/35'),
            { paddingTop: top },
          ]}
        >
          {header}
        </View>
        {children}
      </AboveKeyboard>
    </View>
  );
}

type BodyProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/** A page's padded column. It fills the screen, so a `Stage` can take what is left, and scrolls if it must. */
export function PageBody({ contentContainerStyle, ...rest }: BodyProps): ReactNode {
  const { tw } = useLook();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[tw(COLUMN, 'grow gap-3 p-4'), contentContainerStyle]}
      {...rest}
    />
  );
}
