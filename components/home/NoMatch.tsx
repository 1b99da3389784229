import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Placard } from '@/components/ui/Placard';
import { SectionLabel } from '@/components/ui/Text';
import { useLook } from '@/context/look';

const EXAMPLES = ['5 ft 3 in to cm', '180 C to F', '3/4 cup in ml', '70 kg in stone'];

type Props = { query: string; onAsk: (query: string) => void };

/** A search with a number in it is most likely a conversion that is still being typed. */
export function NoMatch({ query, onAsk }: Props): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw('items-center gap-2')}>
      {/\d/.test(query) ? (
        <Placard
          icon="swap-horizontal-outline"
          title="Convert it to what?"
          hint="Type the amount and its unit, then “to” and the unit you want."
        />
      ) : (
        <Placard
          icon="search-outline"
          title="No tool matches that"
          hint="Try a word for the job, such as “shelf”, “paint” or “noise”."
        />
      )}
      <SectionLabel>Try a conversion</SectionLabel>
      <View style={tw('flex-row flex-wrap justify-center gap-2 self-stretch')}>
        {EXAMPLES.map((example) => (
          <Button key={example} label={example} size="small" fill="outline" onPress={() => onAsk(example)} />
        ))}
      </View>
    </View>
  );
}
