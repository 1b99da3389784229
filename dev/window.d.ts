import type { PhoneControls } from './phone/controls';
import type { PhoneSetup } from './phone/setup';

declare global {
  interface Window {
    phoneSetup?: PhoneSetup;
    phone: PhoneControls;
  }
}
