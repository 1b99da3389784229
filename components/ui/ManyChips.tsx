import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLook } from '@/context/look';

import { IconButton } from './Button';
import { Chips } from './Chips';
import type { ChoiceProps } from './choice';
import { Sheet } from './Sheet';

const FIT_ON_A_PHONE = 3;

/** A row of chips which, if it is too long to see at once, also opens as a sheet called `title`. */
export function ManyChips<Value extends string>({
  title,
  ...choice
}: ChoiceProps<Value> & { title: string }): ReactNode {
  const { tw } = useLook();
  const [showsAll, setShowsAll] = useState(false);
  if (choice.options.length <= FIT_ON_A_PHONE) return <Chips {...choice} />;
  return (
    <View style={tw('flex-row items-center gap-2')}>
      <View style={tw('-ml-4 flex-1 px-4')}>
        <Chips {...choice} />
      </View>
      <IconButton label={title} icon="grid-outline" onPress={() => setShowsAll(true)} />
      {showsAll && (
        <Sheet title={title} onClose={() => setShowsAll(false)}>
          {(close) => (
            <Chips
              wrap
              {...choice}
              onChange={(value) => {
                choice.onChange(value);
                close();
              }}
            />
          )}
        </Sheet>
      )}
    </View>
  );
}
