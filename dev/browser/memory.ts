import type { PhoneControls } from '../phone/controls';
import type { PhoneSetup } from '../phone/setup';
import type { PhoneState } from '../phone/state';

// A reload restarts the app, not the phone. Session storage keeps this apart from the app's own records.
const KEY = 'simulated-phone';

export const recallPhone = (): Partial<PhoneState> => JSON.parse(sessionStorage.getItem(KEY) ?? '{}');

/** A scripted phone remembers only its notifications, so that its setup decides the rest. */
export function rememberPhone(phone: PhoneControls, { scripted }: PhoneSetup): void {
  const notifications = phone.notifications();
  const { alarms, world, missing, fontScale, permissions, locationService } = phone.store.getState();
  const chosen = scripted ? {} : { world, missing, fontScale, permissions, locationService };
  sessionStorage.setItem(KEY, JSON.stringify({ alarms, notifications, ...chosen }));
}
