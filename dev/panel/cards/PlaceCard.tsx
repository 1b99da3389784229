import type { ReactNode } from 'react';

import type { LocationService } from '@/lib/device/location';

import { GREENWICH, type Place } from '../../phone/world';
import { Card } from '../parts/Card';
import { Chips } from '../parts/Chips';
import { CoordinateField } from '../parts/CoordinateField';
import { WorldSlider } from '../parts/WorldSlider';
import { usePhone, usePhoneState } from '../usePhone';

const PLACES: Record<string, Place> = {
  Greenwich: GREENWICH,
  Denver: { lat: 39.7392, lon: -104.9849, altitudeM: 1609, hPa: 834.3 },
  Sydney: { lat: -33.8568, lon: 151.2153, altitudeM: 5, hPa: 1012.6 },
};

const SERVICES: Record<string, LocationService> = {
  Precise: 'precise',
  Approximate: 'approximate',
  'Location off': 'off',
};

export function PlaceCard(): ReactNode {
  const { setWorld, setLocationService } = usePhone();
  const { lat, lon } = usePhoneState((state) => state.world);
  const service = usePhoneState((state) => state.locationService);
  return (
    <Card title="Place">
      <Chips
        label="Go to"
        options={PLACES}
        isChosen={(place) => place.lat === lat && place.lon === lon}
        onChoose={setWorld}
      />
      <div className="pair">
        <CoordinateField label="Latitude" field="lat" limit={90} />
        <CoordinateField label="Longitude" field="lon" limit={180} />
      </div>
      <WorldSlider label="Altitude" field="altitudeM" unit=" m" min={-100} max={3000} />
      <WorldSlider label="Speed" field="speedMps" unit=" m/s" min={0} max={40} decimals={1} />
      <Chips
        label="Location service"
        options={SERVICES}
        isChosen={(option) => option === service}
        onChoose={setLocationService}
      />
    </Card>
  );
}
