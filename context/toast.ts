import type { Toaster } from '@/lib/toaster';

import { createRequiredContext } from './required';

export const [ToasterContext, useToaster] = createRequiredContext<Toaster>('toaster');
