import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { toolById } from '@/constants/catalogue';
import { useHardware } from '@/context/device';
import { useLook } from '@/context/look';
import { useCopy } from '@/hooks/useCopy';
import { useNumbers } from '@/hooks/useNumbers';
import { usePush } from '@/hooks/usePush';
import { availabilityOf } from '@/lib/availability';
import { handoffsOf } from '@/lib/notebook/handoffs';
import type { NotebookEntry } from '@/lib/records/entry';

/** Takes an entry's reading elsewhere: to the clipboard, or to another tool. */
export function Handoffs({ entry }: { entry: NotebookEntry }): ReactNode {
  const { tw } = useLook();
  const hardware = useHardware();
  const copy = useCopy();
  const push = usePush();
  const handoffs = handoffsOf(entry, useNumbers().mark).filter(
    ({ toolId }) => availabilityOf(toolById(toolId), hardware).available,
  );
  const look = { fill: 'outline', size: 'small', style: tw('grow') } as const;
  return (
    <View style={tw('flex-row flex-wrap gap-2')}>
      {(entry.imageUri === null || entry.value !== null || entry.text !== null) && (
        <Button
          label={entry.text === null ? 'Copy reading' : 'Copy text'}
          icon="copy-outline"
          onPress={() => copy(entry.text ?? entry.headline)}
          {...look}
        />
      )}
      {handoffs.map(({ label, toolId, params }) => (
        <Button
          key={label}
          label={label}
          icon={toolById(toolId).icon}
          onPress={() => push({ pathname: '/tools/[id]', params: { ...params, id: toolId } })}
          {...look}
        />
      ))}
    </View>
  );
}
