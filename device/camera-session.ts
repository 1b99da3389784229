import type { CameraCapturedPicture, CameraPictureOptions, CameraView } from 'expo-camera';

import type { CameraSession, Exposure } from '@/lib/device/camera';

import { images } from './images';
import { isIos } from './platform';
import { createQueue } from './tasks';

const CAPTURE_TIMEOUT_MS = 10_000;

/** Android never answers a capture that it was not ready for. */
function takePicture(view: CameraView, options: CameraPictureOptions): Promise<CameraCapturedPicture> {
  return new Promise((resolve, reject) => {
    let isLate = false;
    const timeout = setTimeout(() => {
      isLate = true;
      reject(new Error('The camera did not answer.'));
    }, CAPTURE_TIMEOUT_MS);

    view
      .takePictureAsync({ shutterSound: false, ...options })
      .finally(() => clearTimeout(timeout))
      .then((picture: CameraCapturedPicture | undefined) => {
        if (!picture) throw new Error('The camera has closed.');
        return isLate ? images.discard(picture.uri) : resolve(picture);
      })
      .catch(reject);
  });
}

/** Any tag may be missing. ISO is a number on Android and a list on iOS. */
function readExposure(exif: Record<string, unknown>): Exposure | null {
  const exposure = {
    fNumber: Number(exif.FNumber),
    seconds: Number(exif.ExposureTime),
    iso: Number([exif.ISOSpeedRatings].flat()[0]),
  };
  return Object.values(exposure).every((value) => value > 0) ? exposure : null;
}

/** What our patch adds to expo-camera's view. A build without the patch reports no limits. */
type PatchedView = CameraView & {
  getLimitsAsync?: () => Promise<{ maxZoom: number; minExposure: number; maxExposure: number } | null>;
};

/** `nativeZoom` gives the view's `zoom` prop that magnifies by `maxZoom ** zoom`. */
export type OpenCamera = CameraSession & { nativeZoom: (zoom: number) => number };

async function readLimits(view: PatchedView): Promise<Omit<OpenCamera, 'capture' | 'meter'>> {
  const limits = await view.getLimitsAsync?.();
  if (!limits) return { maxZoom: null, exposureRange: null, nativeZoom: (zoom) => zoom };
  const { maxZoom, minExposure: min, maxExposure: max } = limits;
  return {
    maxZoom,
    exposureRange: min < max ? { min, max } : null,
    // iOS raises its full zoom to the power of the prop, but Android multiplies the two.
    nativeZoom: (zoom) => (isIos ? zoom : maxZoom ** (zoom - 1)),
  };
}

export async function openSession(view: CameraView): Promise<OpenCamera> {
  // iOS says that it is ready even without a camera.
  if (isIos && (await view.getAvailableLensesAsync()).length === 0)
    throw new Error('There is no such camera.');
  // iOS rejects a capture while another is under way.
  const inTurn = createQueue();

  return {
    ...(await readLimits(view)),
    async capture() {
      // Android turns the pixels upright only when no EXIF is asked for.
      const { uri, width, height } = await inTurn(() => takePicture(view, { exif: false, quality: 0.85 }));
      return { uri, width, height };
    },
    async meter() {
      const { uri, exif } = await inTurn(() =>
        takePicture(view, { exif: true, quality: 0.1, skipProcessing: true }),
      );
      await images.discard(uri);
      return readExposure(exif ?? {});
    },
  };
}
