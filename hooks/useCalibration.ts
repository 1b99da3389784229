import { useStore } from 'zustand';

import type { ToolId } from '@/constants/catalogue';
import { useRecords } from '@/context/records';
import { UNCALIBRATED, type Calibration, type Corrections } from '@/lib/records/calibration';

type CalibrationControl = {
  corrections: Corrections;
  isCalibrated: boolean;
  /** Replaces the given corrections and keeps the others. Resolves to whether it was stored. */
  save: (change: Partial<Corrections>) => Promise<boolean>;
  reset: () => Promise<boolean>;
};

export function useCalibration(toolId: ToolId): CalibrationControl {
  const { calibrations } = useRecords();
  const stored = useStore(calibrations, (all) => all.find((calibration) => calibration.toolId === toolId));
  const corrections = stored ?? UNCALIBRATED;
  const others = (all: Calibration[]): Calibration[] =>
    all.filter((calibration) => calibration.toolId !== toolId);
  return {
    corrections,
    isCalibrated: stored !== undefined,
    save: (change) =>
      calibrations.update((all) => [
        ...others(all),
        { ...corrections, ...change, toolId, updatedAt: new Date().toISOString() },
      ]),
    reset: () => calibrations.update(others),
  };
}
