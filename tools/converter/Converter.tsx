import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { PageBody } from '@/components/ui/Page';
import { useLook } from '@/context/look';

import { CategoryRow } from './CategoryRow';
import { EveryUnit } from './EveryUnit';
import { categoryOf, type Link, type Side } from './memory';
import { PairCard } from './PairCard';
import { UnitSheet } from './UnitSheet';
import { useRequest } from './useRequest';

function Converter({ link }: { link: Link }): ReactNode {
  const { tw } = useLook();
  const { request, settled, type, swap, chooseCategory, chooseUnit } = useRequest(link);
  const [picking, setPicking] = useState<Side | null>(null);
  // Null in the first frame, which draws only the field and the result.
  const listed = useDeferredValue<typeof settled | null>(settled, null);

  function pick(side: Side): void {
    Keyboard.dismiss();
    setPicking(side);
  }

  return (
    <>
      <View style={tw('min-h-11')}>
        {listed && <CategoryRow value={categoryOf(request.from)} onChange={chooseCategory} />}
      </View>
      <PairCard request={request} onType={type} onSwap={swap} onPick={pick} />
      {listed && <EveryUnit request={listed} />}
      {picking && (
        <UnitSheet
          title={`Convert ${picking}`}
          value={request[picking]}
          onChange={(unit) => chooseUnit(picking, unit)}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}

/** Opens filled in from `?value=5&from=ft&to=cm`, and starts afresh on another such link. */
export function LinkedConverter(): ReactNode {
  const { value, from, to } = useLocalSearchParams();
  return (
    <PageBody>
      <Converter key={[value, from, to].join()} link={{ value, from, to }} />
    </PageBody>
  );
}
