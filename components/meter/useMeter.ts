import { useState } from 'react';

import { createMeter, type Meter } from '@/lib/meter/meter';

export function useMeter(): Meter {
  const [meter] = useState(createMeter);
  return meter;
}
