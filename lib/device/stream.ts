export type Stop = () => void;

/**
 * The one shape of everything that the phone reports over time. `listen` returns at once, however slowly the
 * hardware starts. After the stop function has run, nothing more is delivered and the hardware is released.
 */
export type Stream<Sample> = {
  listen: (onSample: (sample: Sample) => void, onFault?: (error: unknown) => void) => Stop;
};
