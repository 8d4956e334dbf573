import { ProblemError } from '@trm/domain/errors';
import { Mutex } from 'es-toolkit';
import sharp from 'sharp';

const MAX_MEGAPIXELS = 50;
const MAX_STORED_EDGE_PIXELS = 2048;
const THUMBNAIL_EDGE_PIXELS = 240;

// libvips also decodes SVG, PDF and more. Only the photo formats may touch uploaded bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });
// Each image is processed once, so the operation cache would only hold memory.
sharp.cache(false);
// Each thread keeps the memory of the largest image that it has worked on.
sharp.concurrency(1);

// A 12-megapixel photo takes about 30 MiB to re-encode, so uploads take turns.
const encodingMutex = new Mutex();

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

  await encodingMutex.acquire();
  try {
    return await image
      .autoOrient()
      .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      // Optimised Huffman tables need the whole image in memory.
      .jpeg({ optimiseCoding: false })
      .toBuffer()
      .catch(throwNotAnImage);
  } finally {
    encodingMutex.release();
  }
}

export function createThumbnail(photo: Buffer): Promise<Buffer> {
  return sharp(photo).resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS).jpeg().toBuffer();
}
