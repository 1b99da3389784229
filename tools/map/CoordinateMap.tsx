import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SignalNotice } from '@/components/location/SignalNotice';
import { Button } from '@/components/ui/Button';
import { PageBody } from '@/components/ui/Page';
import { Stage } from '@/components/ui/Stage';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import { useLocation } from '@/hooks/useLocation';

import { AddPoint } from './AddPoint';
import { createCamera } from './camera';
import { Chart } from './Chart';
import { HereCard } from './HereCard';
import { PointCard } from './PointCard';
import { pointsIn } from './points';
import { PointsSheet } from './PointsSheet';

function MapOn({ entry }: { entry: string | null }): ReactNode {
  const { tw } = useLook();
  const entries = useStore(useRecords().notebook, (notebook) => notebook.entries);
  const points = useMemo(() => pointsIn(entries), [entries]);
  const locator = useLocation();
  const { signal } = locator;
  const [camera] = useState(() => createCamera(entry));
  const [chosenId, setChosenId] = useState(entry);
  const [showsPoints, setShowsPoints] = useState(false);
  const chosen = points.find(({ id }) => id === chosenId) ?? null;

  function goTo(id: string): void {
    setChosenId(id);
    camera.setState({ mode: 'point', id }, true);
  }

  return (
    <PageBody>
      <SignalNotice locator={locator} />
      <Stage minHeight={220}>
        {(frame) => (
          <Chart
            frame={frame}
            camera={camera}
            signal={signal}
            points={points}
            chosen={chosen}
            onChoose={setChosenId}
          />
        )}
      </Stage>
      {chosen ? (
        <PointCard point={chosen} signal={signal} onClose={() => setChosenId(null)} />
      ) : (
        <HereCard signal={signal} hasPoints={points.length > 0} />
      )}
      <View style={tw('flex-row flex-wrap gap-2')}>
        {points.length > 0 && (
          <Button
            label="Points"
            icon="list-outline"
            fill="outline"
            style={tw('grow')}
            onPress={() => setShowsPoints(true)}
          />
        )}
        <AddPoint signal={signal} onAdded={goTo} />
      </View>
      {showsPoints && (
        <PointsSheet points={points} signal={signal} onChoose={goTo} onClose={() => setShowsPoints(false)} />
      )}
    </PageBody>
  );
}

export function CoordinateMap(): ReactNode {
  const { entry = null } = useLocalSearchParams<{ entry?: string }>();
  return <MapOn key={entry} entry={entry} />;
}
