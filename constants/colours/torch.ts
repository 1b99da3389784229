/** The flashlight's picture is a night scene in both schemes. */
export const TORCH_COLOURS = {
  night: '#070B16',
  dusk: '#1A2540',
  filament: '#FFFBEB',
  metalShade: '#0F172A',
  metal: '#334155',
  metalShine: '#7C8BA1',
} as const;

/** The red lights no green or blue subpixel, which is what spares night vision. */
export const SCREEN_LIGHTS = { White: '#FFFFFF', Red: '#FF0000' } as const;

export type ScreenColour = keyof typeof SCREEN_LIGHTS;
