import { useStore } from 'zustand';

import { createRequiredContext } from '@/context/required';

import type { PhoneControls } from '../phone/controls';
import type { PhoneState } from '../phone/state';

export const [PhoneContext, usePhone] = createRequiredContext<PhoneControls>('simulated phone');

export function usePhoneState<Value>(select: (state: PhoneState) => Value): Value {
  return useStore(usePhone().store, select);
}
