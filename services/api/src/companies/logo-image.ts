import sharp from 'sharp';
import { ValidationError } from '../common/errors/api-error.js';
import { BYTES_PER_MEGABYTE } from '../storage/uploads.js';

export const MAX_LOGO_BYTES = 10 * BYTES_PER_MEGABYTE;
const MAX_LOGO_MEGAPIXELS = 50;
const STORED_SIDE_PIXELS = 256;
// SVG is excluded: its size does not bound the time to render it.
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

function rejectUnreadableImage(): never {
  throw new ValidationError({ file: 'We can’t read this file. Choose a JPG, PNG or WebP image.' });
}

/** Returns `upload` as a small, upright WebP image without metadata. */
export async function createLogoImage(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) rejectUnreadableImage();
  const image = sharp(upload, { limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(rejectUnreadableImage);
  if (!ACCEPTED_FORMATS.includes(format)) rejectUnreadableImage();
  if (width * height > MAX_LOGO_MEGAPIXELS * 1_000_000) {
    throw new ValidationError({
      file: `This image is larger than ${MAX_LOGO_MEGAPIXELS} megapixels. Choose a smaller one.`,
    });
  }
  return image
    .autoOrient()
    .resize(STORED_SIDE_PIXELS, STORED_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 90 })
    .toBuffer()
    .catch(rejectUnreadableImage);
}
