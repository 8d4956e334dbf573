import { ProblemError } from '@trm/domain/errors';
import sharp from 'sharp';

const MAX_MEGAPIXELS = 50;
const MAX_STORED_EDGE_PIXELS = 2048;
const THUMBNAIL_EDGE_PIXELS = 240;

// libvips also decodes SVG, PDF and more. Only the photo formats may touch uploaded bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });
// Each image is processed once, so the operation cache would only hold memory.
sharp.cache(false);

function throwNotAnImage(): never {
  throw new ProblemError(422, 'not-an-image', 'This file is not a JPEG, PNG or WebP image.');
}

/** Re-encodes `upload` as an upright JPEG without metadata, which removes its location. */
export async function normalisePhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) throwNotAnImage();
  const image = sharp(upload, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwNotAnImage);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new ProblemError(413, 'image-too-large', `A photo can have at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  return image
    .autoOrient()
    .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(throwNotAnImage);
}

export function createThumbnail(photo: Buffer): Promise<Buffer> {
  return sharp(photo).resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS).jpeg().toBuffer();
}
