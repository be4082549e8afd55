import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** About 220 dots per inch for a Letter page, which keeps small print legible to OCR. */
const MAX_SIDE_PIXELS = 2400;
const JPEG_QUALITY = 0.7;

/** Resolves to the URI of a JPEG copy that is at most `MAX_SIDE_PIXELS` on its longer side. */
export async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    image.release();
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    image = await context.renderAsync();
  }
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return jpeg.uri;
}
