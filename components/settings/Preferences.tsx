import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row, RowGroup, SwitchRow } from '@/components/ui/Rows';
import { Segments } from '@/components/ui/Segments';
import { Tinted } from '@/components/ui/Tinted';
import { useLook } from '@/context/look';
import { useSetting } from '@/context/records';

const UNIT_SYSTEMS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const THEMES = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
] as const;

export function Preferences(): ReactNode {
  const { tw } = useLook();
  const [unitSystem, setUnitSystem] = useSetting('unitSystem');
  const [theme, setTheme] = useSetting('theme');
  const [haptics, setHaptics] = useSetting('haptics');
  return (
    <RowGroup>
      <>
        <Tinted hue="teal">
          <Row
            icon="ruler"
            title="Units"
            hint={unitSystem === 'metric' ? 'Metres, litres and km/h' : 'Feet, inches, gallons and mph'}
          />
        </Tinted>
        <View style={tw('px-3 pb-3')}>
          <Segments label="Units" options={UNIT_SYSTEMS} value={unitSystem} onChange={setUnitSystem} />
        </View>
      </>
      <>
        <Row icon="contrast-outline" title="Theme" hint="Follow the phone, or choose one" />
        <View style={tw('px-3 pb-3')}>
          <Segments label="Theme" options={THEMES} value={theme} onChange={setTheme} />
        </View>
      </>
      <SwitchRow
        icon="pulse-outline"
        title="Haptics"
        hint="A tick you can feel, as on reaching level"
        isOn={haptics}
        onChange={setHaptics}
      />
    </RowGroup>
  );
}
