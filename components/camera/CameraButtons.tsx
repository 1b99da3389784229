import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, FILLS, type ButtonProps } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { useHardware } from '@/context/device';
import { useLook } from '@/context/look';
import { useWidthForText } from '@/hooks/useFontScale';

import type { Camera } from './useCamera';

type SwitchProps = { isOn: boolean; disabled?: boolean; onChange: (isOn: boolean) => void };

type SideProps = Omit<ButtonProps, 'size' | 'style'> & { icon: IconName };

/** A square button that stands beside the main action, under the same thumb. */
export function SideButton({ icon, fill = 'outline', ...rest }: SideProps): ReactNode {
  const { tw } = useLook();
  const { box, tone } = FILLS[fill];
  return (
    <Tappable style={tw('min-w-16 items-center justify-center gap-0.5 rounded-3xl px-2.5', box)} {...rest}>
      <Icon name={icon} size={22} tone={tone} />
      <Text kind="badge" tone={tone} maxFontSizeMultiplier={1.5}>
        {rest.label}
      </Text>
    </Tappable>
  );
}

export function SideSwitch({
  isOn,
  onChange,
  ...rest
}: SwitchProps & Pick<SideProps, 'label' | 'icon'>): ReactNode {
  return (
    <SideButton
      role="switch"
      aria-checked={isOn}
      fill={isOn ? 'solid' : 'outline'}
      onPress={() => onChange(!isOn)}
      {...rest}
    />
  );
}

export function TorchSwitch(props: SwitchProps): ReactNode {
  if (!useHardware().has('torch')) return null;
  return <SideSwitch label="Torch" icon={props.isOn ? 'flashlight' : 'flashlight-outline'} {...props} />;
}

/** A camera tool's main action. `children` are the switches beside it. */
export function ShutterRow({ children, icon, ...action }: ButtonProps & { children?: ReactNode }): ReactNode {
  const { tw } = useLook();
  const hasRoomForIcon = useWidthForText() >= 280;
  return (
    <View style={tw('flex-row gap-2')}>
      {children}
      <Button size="big" icon={hasRoomForIcon ? icon : undefined} style={tw('flex-1 px-3')} {...action} />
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
