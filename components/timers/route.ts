import { router } from 'expo-router';

export const openTimers = (): void => router.navigate('/tools/timers');
