import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLook } from '@/context/look';

import { IconButton } from './Button';
import { Overlay, type Close } from './Overlay';
import { Text } from './Text';

type Props = {
  title: string;
  onClose: () => void;
  /** Stays above what scrolls, such as a search field. The sheet then keeps its full height. */
  pinned?: ReactNode;
  children: ReactNode | ((close: Close) => ReactNode);
};

/** A bottom sheet. Mount it to open it, and unmount it in `onClose`. */
export function Sheet({ title, onClose, pinned, children }: Props): ReactNode {
  const { tw } = useLook();
  const insets = useSafeAreaInsets();
  const panel = tw(
    'w-full max-w-[640px] shrink self-center rounded-t-3xl border border-b-0 border-outline bg-page',
    !!pinned && 'grow',
  );
  return (
    <Overlay label={title} motion="slide" onClose={onClose}>
      {(close) => (
        <View style={[tw('pointer-events-box-none flex-1 justify-end'), { paddingTop: insets.top + 24 }]}>
          <View style={panel}>
            <View style={tw('flex-row items-center gap-2 py-2 pl-4 pr-2')}>
              <Text kind="title" role="heading" aria-level={2} style={tw('flex-1')}>
                {title}
              </Text>
              <IconButton label="Close" icon="close" fill="plain" tone="secondary" onPress={() => close()} />
            </View>
            {pinned && <View style={tw('px-4 pb-3')}>{pinned}</View>}
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[tw('gap-4 px-4'), { paddingBottom: insets.bottom + 20 }]}
            >
              {typeof children === 'function' ? children(close) : children}
            </ScrollView>
          </View>
        </View>
      )}
    </Overlay>
  );
}
