import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { useLook } from '@/context/look';

import { AboveKeyboard } from './AboveKeyboard';

const MOTIONS = {
  slide: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
  fade: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
} as const;

/** `then` runs once the overlay has gone. iOS shows no other dialog or share sheet before that. */
export type Close = (then?: () => void) => void;

type Props = {
  label: string;
  motion: keyof typeof MOTIONS;
  onClose: () => void;
  children: (close: Close) => ReactNode;
};

/** What sheets and dialogs share. It is open for as long as it is mounted. */
export function Overlay({ label, motion, onClose, children }: Props): ReactNode {
  const { tw } = useLook();
  const { width, height } = useWindowDimensions();
  const duration = useReducedMotion() ? 1 : 160;
  // A tapped notification can open another screen, which this must not hang over.
  const isFocused = useIsFocused();
  const [closing, setClosing] = useState<{ next?: () => void } | null>(null);
  const close: Close = (next) => setClosing((already) => already ?? { next });
  return (
    <Modal
      accessibilityLabel={label}
      isVisible={isFocused && !closing}
      style={{ margin: 0 }}
      {...MOTIONS[motion]}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={1}
      backdropOpacity={1}
      deviceWidth={width}
      // Tall enough to lie under the system bars, which some Android versions leave out of the window.
      deviceHeight={height * 1.5}
      statusBarTranslucent
      customBackdrop={
        <Pressable accessible={false} tabIndex={-1} style={tw('flex-1 bg-scrim')} onPress={() => close()} />
      }
      onBackButtonPress={() => close()}
      onModalHide={() => {
        onClose();
        closing?.next?.();
      }}
    >
      <AboveKeyboard toastAt={{ buttonsAfterTitle: 1 }}>{children(close)}</AboveKeyboard>
    </Modal>
  );
}
