import type { ComponentType } from 'react';

/** What a tool's folder exports from its index. */
export type ToolModule = {
  /** Everything under the header. Mounted only once its hardware and permission are there. */
  Body: ComponentType;
  /** The body of `/calibrate/<id>`, for a tool whose catalogue row is calibratable. */
  Calibration?: ComponentType;
};
