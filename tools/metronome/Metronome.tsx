import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Readout } from '@/components/tool/Readout';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PageBody } from '@/components/ui/Page';
import { RowGroup, SwitchRow } from '@/components/ui/Rows';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useRecords, useSetting } from '@/context/records';
import { FASTEST_BPM, SLOWEST_BPM, type MetronomeSettings } from '@/lib/records/time';

import { BeatDots } from './BeatDots';
import { Boxes } from './Boxes';
import { SIGNATURES } from './metre';
import { markingOf, playableTempo } from './tempo';
import { TempoEntry } from './TempoEntry';
import { usePlayback } from './usePlayback';

const SUBDIVISIONS = ['None', 'Halves', 'Triplets', 'Quarters'].map((label, index) => ({
  label,
  value: index + 1,
}));

export function Metronome(): ReactNode {
  const { tw } = useLook();
  const { metronome } = useRecords();
  const [hasHaptics] = useSetting('haptics');
  const { isPlaying, toggle, sounding } = usePlayback();
  const { bpm, beatsPerBar, clicksPerBeat, accent, vibrates } = useStore(metronome);
  const set = (change: Partial<MetronomeSettings>): void =>
    void metronome.update((all) => ({ ...all, ...change }));
  const setTempo = (tempo: number): void => set({ bpm: playableTempo(tempo) });
  const stepper = { fill: 'outline', style: tw('min-h-13 min-w-13 px-1') } as const;

  return (
    <PageBody>
      <Card style={tw('grow justify-around gap-3 rounded-3xl')}>
        <View style={tw('flex-row items-center justify-between')}>
          <Button {...stepper} label="−5" disabled={bpm === SLOWEST_BPM} onPress={() => setTempo(bpm - 5)} />
          <View>
            <Text kind="label" tone="accentInk" centred>
              {markingOf(bpm)}
            </Text>
            <Readout value={String(bpm)} unit="BPM">
              <View style={tw('flex-row items-baseline justify-center')}>
                <Text kind="display" tabular maxFontSizeMultiplier={1}>
                  {bpm}
                </Text>
                <Text kind="heading" tone="quiet" maxFontSizeMultiplier={1.2}>
                  {' BPM'}
                </Text>
              </View>
            </Readout>
          </View>
          <Button {...stepper} label="+5" disabled={bpm === FASTEST_BPM} onPress={() => setTempo(bpm + 5)} />
        </View>
        <BeatDots metre={{ beatsPerBar, accent }} sounding={sounding} />
        <Slider
          label="Tempo"
          value={bpm}
          spoken={`${bpm} beats per minute`}
          min={SLOWEST_BPM}
          max={FASTEST_BPM}
          step={1}
          onChange={setTempo}
        />
        <TempoEntry onChange={setTempo} />
        <Button
          size="big"
          label={isPlaying ? 'Stop' : 'Start'}
          icon={isPlaying ? 'stop' : 'play'}
          onPress={toggle}
        />
      </Card>
      <Boxes
        label="Time signature"
        options={SIGNATURES}
        value={beatsPerBar}
        onChange={(beats) => set({ beatsPerBar: beats })}
      />
      <Boxes
        label="Subdivide each beat"
        options={SUBDIVISIONS}
        value={clicksPerBeat}
        onChange={(clicks) => set({ clicksPerBeat: clicks })}
      />
      <RowGroup>
        <SwitchRow
          icon="musical-note-outline"
          title="Accent the first beat"
          isOn={accent}
          onChange={(isOn) => set({ accent: isOn })}
        />
        <SwitchRow
          icon="pulse-outline"
          title="Vibrate on each beat"
          hint={hasHaptics ? undefined : 'Needs Haptics switched on in Settings'}
          isOn={vibrates}
          onChange={(isOn) => set({ vibrates: isOn })}
        />
      </RowGroup>
    </PageBody>
  );
}
