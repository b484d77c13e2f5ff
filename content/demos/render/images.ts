import sharp from 'sharp';
import type {Muscle} from '../../../src/models/exercise';
import type {Demo} from '../demo';
import {sampleFrames} from '../rig/timeline';
import {rasterizeShapes} from './rasterize';
import {createScenes, getBounds, getPoints} from './scene';
import type {Shape} from './shapes';

const SUPERSAMPLING = 2;
const MARGIN_CM = 3;
const MAX_ANIMATION_SIZE = {width: 520, height: 420};
const THUMBNAIL_SIZE = 168;
/** Keeps a lying figure near the scale of a standing one when both are fitted to one view. */
const MIN_ANIMATION_HEIGHT_CM = 125;

export interface Size {
  width: number;
  height: number;
}

/** Renders `scenes` as PNGs with one shared crop that fits within `maxSize`. */
export async function renderScenes(
  scenes: Shape[][],
  maxSize: Size,
  minHeightCm = 0,
): Promise<Buffer[]> {
  const {min, max} = getBounds(getPoints(scenes.flat()));
  const widthCm = max[0] - min[0] + 2 * MARGIN_CM;
  const heightCm = Math.max(minHeightCm, max[1] - min[1] + 2 * MARGIN_CM);
  const scale = Math.min(maxSize.width / widthCm, maxSize.height / heightCm);
  const width = Math.round(widthCm * scale);
  const height = Math.round(heightCm * scale);
  const viewport = {
    left: min[0] - MARGIN_CM,
    top: (min[1] + max[1] + heightCm) / 2,
    pixelsPerCm: scale * SUPERSAMPLING,
    width: width * SUPERSAMPLING,
    height: height * SUPERSAMPLING,
  };
  const raw = {width: viewport.width, height: viewport.height, channels: 4} as const;
  return Promise.all(
    scenes.map(shapes =>
      sharp(rasterizeShapes(shapes, viewport), {raw})
        .resize(width, height, {kernel: 'mitchell'})
        .png({compressionLevel: 0})
        .toBuffer(),
    ),
  );
}

/** Returns a looping transparent WebP, cropped to the motion. */
export async function renderAnimation(demo: Demo, muscles: readonly Muscle[]): Promise<Buffer> {
  const frames = sampleFrames(demo);
  const scenes = createScenes(demo, frames, muscles);
  const images = await renderScenes(scenes, MAX_ANIMATION_SIZE, MIN_ANIMATION_HEIGHT_CM);
  return sharp(images, {join: {animated: true}})
    .webp({
      loop: 0,
      delay: frames.map(frame => frame.delayMs),
      quality: 50,
      alphaQuality: 30,
      effort: 4,
    })
    .toBuffer();
}

/** Returns a square transparent WebP of the demo's thumbnail keyframe, cropped to the figure. */
export async function renderThumbnail(demo: Demo, muscles: readonly Muscle[]): Promise<Buffer> {
  const keyframeIndex = demo.thumbnailIndex ?? 1;
  const frames = sampleFrames(demo).filter(frame => frame.keyframeIndex === keyframeIndex);
  const scenes = createScenes(demo, frames.slice(0, 1), muscles);
  const [image] = await renderScenes(scenes, {
    width: 2 * THUMBNAIL_SIZE,
    height: 2 * THUMBNAIL_SIZE,
  });
  return sharp(image)
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, {fit: 'contain', background: 'transparent'})
    .webp({quality: 80, alphaQuality: 70})
    .toBuffer();
}
