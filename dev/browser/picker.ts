import type { Photo } from '../phone/images';

export async function pickPhoto(): Promise<Photo | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  const { width, height } = await createImageBitmap(file);
  return { bytes: new Uint8Array(await file.arrayBuffer()), width, height };
}
