import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { TimerWatch } from '@/components/timers/TimerWatch';
import { BRAND_HUE } from '@/constants/colours/accents';
import { HardwareContext } from '@/context/device';
import { LookContext, lookOf } from '@/context/look';
import { RecordsContext, useSetting } from '@/context/records';
import { ToasterContext } from '@/context/toast';
import { useLaunch } from '@/hooks/useLaunch';

void SplashScreen.preventAutoHideAsync();

function Screens(): ReactNode {
  const [theme] = useSetting('theme');
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const look = lookOf(theme === 'system' ? phoneScheme : theme, BRAND_HUE);
  useEffect(() => SplashScreen.hide(), []);
  return (
    <LookContext value={look}>
      <StatusBar style={look.scheme === 'dark' ? 'light' : 'dark'} />
      <GestureHandlerRootView>
        <TimerWatch>
          {/* From iOS 26 a swipe anywhere goes back, which would fight every slider and marker. */}
          <Stack
            screenOptions={{
              headerShown: false,
              fullScreenGestureEnabled: false,
              contentStyle: look.tw('bg-page'),
            }}
          />
        </TimerWatch>
      </GestureHandlerRootView>
    </LookContext>
  );
}

export default function AppLayout(): ReactNode {
  const launched = useLaunch();
  if (!launched) return null;
  return (
    <RecordsContext value={launched.records}>
      <HardwareContext value={launched.hardware}>
        <ToasterContext value={launched.toaster}>
          <Screens />
        </ToasterContext>
      </HardwareContext>
    </RecordsContext>
  );
}
