import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, FILLS, type ButtonProps } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { useHardware } from '@/context/device';
import { useLook } from '@/context/look';

import type { Camera } from './useCamera';

type SwitchProps = { isOn: boolean; onChange: (isOn: boolean) => void };

/** A square switch that stands beside the main action, under the same thumb. */
export function SideSwitch({
  label,
  icon,
  isOn,
  onChange,
}: SwitchProps & { label: string; icon: IconName }): ReactNode {
  const { tw } = useLook();
  const { box, tone } = FILLS[isOn ? 'solid' : 'outline'];
  return (
    <Tappable
      role="switch"
      aria-checked={isOn}
      label={label}
      onPress={() => onChange(!isOn)}
      style={tw('min-w-16 items-center justify-center gap-0.5 rounded-3xl px-2.5', box)}
    >
      <Icon name={icon} size={22} tone={tone} />
      <Text kind="badge" tone={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Tappable>
  );
}

export function TorchSwitch(props: SwitchProps): ReactNode {
  if (!useHardware().has('torch')) return null;
  return <SideSwitch label="Torch" icon={props.isOn ? 'flashlight' : 'flashlight-outline'} {...props} />;
}

/** A camera tool's main action. `children` are the switches beside it. */
export function ShutterRow({ children, ...action }: ButtonProps & { children?: ReactNode }): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw('flex-row gap-2')}>
      {children}
      <Button size="big" style={tw('flex-1 px-3')} {...action} />
    </View>
  );
}

/** `children` are switches that matter only to the live picture. */
export function FreezeRow({ camera, children }: { camera: Camera; children: ReactNode }): ReactNode {
  if (camera.frozen) return <ShutterRow label="Unfreeze" icon="play" fill="soft" onPress={camera.unfreeze} />;
  return (
    <ShutterRow label="Freeze" icon="snow-outline" disabled={!camera.canCapture} onPress={camera.freeze}>
      {children}
    </ShutterRow>
  );
}
