import { MAX_ZOOM } from '../phone/camera';
import type { PhoneState } from '../phone/state';
import { drawBoiler } from './boiler';
import { box, fill, HEIGHT, WIDTH, type Pen } from './pen';
import { drawPortrait } from './portrait';

/** Below this, auto-exposure runs out and the picture darkens. */
const DIMMEST_WELL_EXPOSED_LUX = 30;
/** As a multiple of a well-exposed picture's light. */
const TORCHLIGHT = 1.1;
const GAMMA = 2.2;
const WHOLE_SCENE = box(0, 0, WIDTH, HEIGHT);

async function loadPicture(src: string): Promise<HTMLImageElement> {
  const picture = Object.assign(new Image(), { src });
  await picture.decode();
  return picture;
}

function drawCentred(pen: Pen, source: CanvasImageSource, size: number[], fit: 'contain' | 'cover'): void {
  const scale = (fit === 'cover' ? Math.max : Math.min)(WIDTH / size[0], HEIGHT / size[1]);
  const [width, height] = size.map((length) => length * scale);
  fill(pen, 'white', WHOLE_SCENE);
  pen.drawImage(source, (WIDTH - width) / 2, (HEIGHT - height) / 2, width, height);
}

function drawTorchlight(pen: Pen, daylight: number): void {
  const beam = pen.createRadialGradient(WIDTH / 2, HEIGHT / 2, 380, WIDTH / 2, HEIGHT / 2, 1000);
  beam.addColorStop(0, 'rgba(255,248,214,0.25)');
  beam.addColorStop(1, `rgba(0,0,0,${0.85 - 0.7 * daylight})`);
  pen.fillStyle = beam;
  pen.fillRect(0, 0, WIDTH, HEIGHT);
}

/** Multiplies the light in what has been drawn. */
function expose(pen: Pen, light: number): void {
  const gain = light ** (1 / GAMMA);
  if (gain < 1) fill(pen, `rgba(0,0,0,${1 - gain})`, WHOLE_SCENE);
  if (gain <= 1) return;
  Object.assign(pen, { globalCompositeOperation: 'lighter', globalAlpha: gain - 1 });
  pen.drawImage(pen.canvas, 0, 0, WIDTH, HEIGHT);
}

/** Paints what the running camera sees on a 3:4 canvas. */
export async function paintView(
  canvas: HTMLCanvasElement,
  { camera, cameraPicture, torchLevel, world }: PhoneState,
  webcam: HTMLVideoElement | null,
): Promise<void> {
  const pen = canvas.getContext('2d');
  if (!camera || !pen) return;
  const picture = cameraPicture === null ? null : await loadPicture(cameraPicture);
  const magnification = MAX_ZOOM ** camera.zoom;

  pen.reset();
  pen.scale(canvas.width / WIDTH, canvas.height / HEIGHT);
  pen.save();
  pen.translate(WIDTH / 2, HEIGHT / 2);
  pen.scale(camera.facing === 'front' ? -magnification : magnification, magnification);
  pen.translate(-WIDTH / 2, -HEIGHT / 2);
  if (webcam?.videoWidth) drawCentred(pen, webcam, [webcam.videoWidth, webcam.videoHeight], 'cover');
  else if (picture) drawCentred(pen, picture, [picture.width, picture.height], 'contain');
  else if (camera.facing === 'front') drawPortrait(pen);
  else drawBoiler(pen);
  pen.restore();

  const daylight = Math.min(1, world.lux / DIMMEST_WELL_EXPOSED_LUX);
  if (torchLevel > 0) drawTorchlight(pen, daylight);
  expose(pen, (torchLevel > 0 ? TORCHLIGHT : daylight) * 2 ** camera.exposure);
}
