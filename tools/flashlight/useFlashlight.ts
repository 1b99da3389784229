import { useState } from 'react';
import * as v from 'valibot';

import { useDevice } from '@/context/device';
import { useSetting } from '@/context/records';
import { useChoices } from '@/hooks/useChoices';
import { useHaptics } from '@/hooks/useHaptics';
import { defineChoices } from '@/lib/records/choices';

import { levelFrom } from './lamp';
import { readMessage, type Message } from './morse';
import { morseOf, SOS, STEADY, strobeAt } from './patterns';
import { useLamp, type HeldLamp } from './useLamp';

export const MODES = ['Steady', 'SOS', 'Strobe', 'Morse'] as const;
export type Mode = (typeof MODES)[number];

const CHOICES = defineChoices(
  'flashlight',
  v.object({ text: v.string(), repeats: v.boolean(), acceptsStrobe: v.boolean() }),
  { text: '', repeats: false, acceptsStrobe: false },
);

type Dial<Value> = { value: Value; onChange: (value: Value) => void };

export type FlashlightControl = Omit<HeldLamp, 'turnOn'> & {
  mode: Dial<Mode>;
  level: Dial<number> & { max: number };
  hz: Dial<number>;
  text: Dial<string>;
  repeats: Dial<boolean>;
  message: Message;
  start: () => void;
  toggle: () => void;
  /** The answers to the photosensitivity warning, while it has to be shown. */
  warning: { onConfirm: () => void; onClose: () => void } | null;
};

export function useFlashlight(): FlashlightControl {
  const { turnOn, ...held } = useLamp();
  const { lamp, isOn } = held;
  const vibrate = useHaptics();
  // Not remembered: whoever opens a torch in a hurry wants light, not last week's strobe.
  const [mode, setMode] = useState<Mode>('Steady');
  const [isWarning, setWarning] = useState(false);
  const [lacksText, setLacksText] = useState(false);
  const [{ text, repeats, acceptsStrobe }, choose] = useChoices(CHOICES);
  const [hz, storeHz] = useSetting('strobeHz');
  const [storedLevel, storeLevel] = useSetting('torchLevel');
  const max = useDevice().torch.maxLevel();
  const level = levelFrom(storedLevel, max);
  const { letters, problem } = readMessage(text);

  function start(chosen: Mode): void {
    if (chosen !== 'Morse') turnOn({ Steady: STEADY, SOS, Strobe: strobeAt(hz) }[chosen], level);
    else if (letters.length > 0) turnOn(morseOf(letters, repeats), level);
    else setLacksText(true);
  }

  function enter(chosen: Mode): void {
    if (chosen === mode && isOn) return;
    if (chosen === 'Morse') lamp.turnOff();
    else if (chosen !== 'Steady' || isOn) start(chosen);
    setMode(chosen);
    setLacksText(false);
  }

  function acceptStrobe(): void {
    choose({ acceptsStrobe: true });
    enter('Strobe');
  }

  function setLevel(next: number): void {
    lamp.setLevel(next);
    storeLevel(next === max ? 0 : next);
  }

  function setHz(next: number): void {
    if (isOn) turnOn(strobeAt(next), level);
    storeHz(next);
  }

  function setText(next: string): void {
    lamp.turnOff();
    setLacksText(false);
    choose({ text: next });
  }

  function setRepeats(next: boolean): void {
    if (isOn) turnOn(morseOf(letters, next), level);
    choose({ repeats: next });
  }

  function toggle(): void {
    if (isOn) lamp.turnOff();
    else start(mode);
    vibrate(isOn ? 'light' : 'heavy');
  }

  return {
    ...held,
    mode: {
      value: mode,
      onChange: (chosen) => (chosen === 'Strobe' && !acceptsStrobe ? setWarning(true) : enter(chosen)),
    },
    level: { value: level, max, onChange: setLevel },
    hz: { value: hz, onChange: setHz },
    text: { value: text, onChange: setText },
    repeats: { value: repeats, onChange: setRepeats },
    message: { letters, problem: problem ?? (lacksText ? 'Type a message to send' : null) },
    start: () => start(mode),
    toggle,
    warning: isWarning ? { onConfirm: acceptStrobe, onClose: () => setWarning(false) } : null,
  };
}
