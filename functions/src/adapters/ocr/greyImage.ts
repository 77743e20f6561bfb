import sharp, { type Sharp } from 'sharp';
import { AppError } from '../../../../core/api/errors';
import { LIMITS } from '../../../../core/limits';

export interface GreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** A band of an image, around its centre. */
export interface Strip {
  x: number;
  y: number;
  length: number;
  thickness: number;
  /** The direction of reading, in radians clockwise from the x axis. */
  angle: number;
  /** At a distance d from the centre, the band has drifted sideways by `bend × d²`. */
  bend: number;
}

/** A point's place on a page whose text runs at `angle`. */
export const onPage = ({ x, y }: { x: number; y: number }, angle: number) => ({
  x: x * Math.cos(angle) + y * Math.sin(angle),
  y: y * Math.cos(angle) - x * Math.sin(angle),
});

const WORKING_PIXELS = 8_000_000;
const LEAST_CONTRAST = 40;

// No image is read twice.
sharp.cache(false);

async function toGreyImage(pipeline: Sharp): Promise<GreyImage> {
  const { data, info } = await pipeline.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export async function decodeImage(bytes: Uint8Array): Promise<GreyImage> {
  try {
    const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: LIMITS.filePixels });
    const { width, height } = (await image.metadata()).autoOrient;
    const scale = Math.min(1, Math.sqrt(WORKING_PIXELS / (width * height)));
    return await toGreyImage(image.flatten({ background: 'white' }).resize(Math.ceil(width * scale)));
  } catch (cause) {
    throw new AppError('unreadableFile', {}, { cause });
  }
}

export const resize = (image: GreyImage, width: number, height: number): Promise<GreyImage> =>
  toGreyImage(
    sharp(image.pixels, { raw: { width: image.width, height: image.height, channels: 1 } }).resize(
      width,
      height,
      { fit: 'fill' },
    ),
  );

function sample({ pixels, width, height }: GreyImage, atX: number, atY: number): number {
  const x = Math.max(0, Math.min(width - 1.001, atX - 0.5));
  const y = Math.max(0, Math.min(height - 1.001, atY - 0.5));
  const right = x - (x | 0);
  const down = y - (y | 0);
  const at = (y | 0) * width + (x | 0);
  const above = pixels[at]! * (1 - right) + pixels[at + 1]! * right;
  const below = pixels[at + width]! * (1 - right) + pixels[at + width + 1]! * right;
  return above * (1 - down) + below * down;
}

/** Lays a strip flat, at the given size. */
export function unroll(image: GreyImage, strip: Strip, width: number, height: number): GreyImage {
  const pixels = new Uint8Array(width * height);
  const cos = Math.cos(strip.angle);
  const sin = Math.sin(strip.angle);
  for (let column = 0; column < width; column++) {
    const along = ((column + 0.5) / width - 0.5) * strip.length;
    for (let row = 0; row < height; row++) {
      const across = ((row + 0.5) / height - 0.5) * strip.thickness + strip.bend * along * along;
      pixels[row * width + column] = sample(
        image,
        strip.x + along * cos - across * sin,
        strip.y + along * sin + across * cos,
      );
    }
  }
  return { pixels, width, height };
}

/** Makes the ink black and the paper white, whether the line is faded or in shadow. */
export function stretchContrast({ pixels, width, height }: GreyImage): GreyImage {
  const levels = pixels.slice().sort();
  const dark = levels[Math.floor(levels.length * 0.01)]!;
  const light = levels[Math.floor(levels.length * 0.95)]!;
  const gain = 255 / Math.max(LEAST_CONTRAST, light - dark);
  const stretched = new Uint8ClampedArray(pixels.length);
  for (let at = 0; at < pixels.length; at++) stretched[at] = 255 - (light - pixels[at]!) * gain;
  return { pixels: new Uint8Array(stretched.buffer), width, height };
}
