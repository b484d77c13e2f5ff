import {
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  subtractVectors,
  type Vector,
} from '../rig/vector';
import type {Shape} from './shapes';

/** Camera-space direction towards the light. */
const LIGHT_DIRECTION: Vector = [0.42, 0.62, 0.66];
/** Two flat tones compress far better than a gradient. */
const SHADE_THRESHOLD = 0.2;
const SHADE_BRIGHTNESS = 0.89;
const CONTOUR_BRIGHTNESS = 0.84;
const CONTOUR_MIN_DEPTH_CM = 5;
const CONTOUR_WIDTH_CM = 0.6;

/** The camera-space rectangle that an image shows. */
export interface Viewport {
  left: number;
  top: number;
  pixelsPerCm: number;
  width: number;
  height: number;
}

interface Canvas extends Viewport {
  /** Unpremultiplied RGBA. */
  pixels: Uint8ClampedArray;
  depths: Float32Array;
  shapeIndexes: Uint16Array;
}

interface Vertex {
  point: Vector;
  x: number;
  y: number;
  light: number;
  ringIndex: number;
  angle: number;
}

function getLight(tangentA: Vector, tangentB: Vector): number {
  return getDotProduct(normalizeVector(getCrossProduct(tangentA, tangentB)), LIGHT_DIRECTION);
}

/** Returns the vertex grid of `rings`, with each ring's first vertex repeated at 360 degrees. */
function createVertices(rings: Vector[][], viewport: Viewport): Vertex[][] {
  return rings.map((ring, ringIndex) =>
    [...ring, ...ring.slice(0, 1)].map((point, position) => {
      const index = position % ring.length;
      const along = subtractVectors(
        rings[ringIndex + 1]?.[index] ?? point,
        rings[ringIndex - 1]?.[index] ?? point,
      );
      const around = subtractVectors(
        ring[(index + 1) % ring.length] ?? point,
        ring.at(index - 1) ?? point,
      );
      return {
        point,
        x: (point[0] - viewport.left) * viewport.pixelsPerCm,
        y: (viewport.top - point[1]) * viewport.pixelsPerCm,
        light: getLight(along, around),
        ringIndex,
        angle: (360 * position) / ring.length,
      };
    }),
  );
}

/* eslint-disable no-bitwise -- Colours are packed as 0xRRGGBB. */
function blendPixel(
  {pixels}: Canvas,
  pixelIndex: number,
  color: number,
  brightness: number,
  opacity: number,
): void {
  const offset = pixelIndex * 4;
  const backgroundWeight = ((pixels[offset + 3] ?? 0) / 255) * (1 - opacity);
  const alpha = opacity + backgroundWeight;
  for (let channel = 0; channel < 3; channel++) {
    const value = ((color >> (16 - 8 * channel)) & 0xff) * brightness;
    pixels[offset + channel] =
      (value * opacity + (pixels[offset + channel] ?? 0) * backgroundWeight) / alpha;
  }
  pixels[offset + 3] = alpha * 255;
}
/* eslint-enable no-bitwise */

function drawTriangle(
  canvas: Canvas,
  shape: Shape,
  shapeIndex: number,
  a: Vertex,
  b: Vertex,
  c: Vertex,
): void {
  const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y);
  if (Math.abs(area) < 1e-6) {
    return;
  }
  // Rings wind either way, so the normal is flipped to face the viewer.
  const lightSign = area < 0 ? 1 : -1;
  const faceLight = shape.isFaceted
    ? getLight(subtractVectors(b.point, a.point), subtractVectors(c.point, a.point))
    : undefined;
  const {color, opacity = 1} = shape;
  const minX = Math.max(0, Math.ceil(Math.min(a.x, b.x, c.x)));
  const maxX = Math.min(canvas.width - 1, Math.max(a.x, b.x, c.x));
  const maxY = Math.min(canvas.height - 1, Math.max(a.y, b.y, c.y));
  for (let y = Math.max(0, Math.ceil(Math.min(a.y, b.y, c.y))); y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) {
      const weightB = ((x - a.x) * (c.y - a.y) - (c.x - a.x) * (y - a.y)) / area;
      const weightC = ((b.x - a.x) * (y - a.y) - (x - a.x) * (b.y - a.y)) / area;
      const weightA = 1 - weightB - weightC;
      if (weightA < 0 || weightB < 0 || weightC < 0) {
        continue;
      }
      const pixelIndex = y * canvas.width + x;
      const depth = weightA * a.point[2] + weightB * b.point[2] + weightC * c.point[2];
      if (depth <= (canvas.depths[pixelIndex] ?? Infinity)) {
        continue;
      }
      const light = faceLight ?? weightA * a.light + weightB * b.light + weightC * c.light;
      const isShaded = opacity === 1 && light * lightSign < SHADE_THRESHOLD;
      const pixelColor =
        typeof color === 'number'
          ? color
          : color(
              weightA * a.ringIndex + weightB * b.ringIndex + weightC * c.ringIndex,
              weightA * a.angle + weightB * b.angle + weightC * c.angle,
            );
      blendPixel(canvas, pixelIndex, pixelColor, isShaded ? SHADE_BRIGHTNESS : 1, opacity);
      if (opacity === 1) {
        canvas.depths[pixelIndex] = depth;
        canvas.shapeIndexes[pixelIndex] = shapeIndex;
      }
    }
  }
}

function drawShape(canvas: Canvas, shape: Shape, shapeIndex: number): void {
  const vertices = createVertices(shape.rings, canvas);
  vertices.forEach((ring, ringIndex) =>
    ring.forEach((corner, index) => {
      const around = ring[index + 1];
      const along = vertices[ringIndex + 1]?.[index];
      const opposite = vertices[ringIndex + 1]?.[index + 1];
      if (around && along && opposite) {
        drawTriangle(canvas, shape, shapeIndex, corner, along, opposite);
        drawTriangle(canvas, shape, shapeIndex, corner, opposite, around);
      }
    }),
  );
}

/** Darkens a thin line behind each occluding edge, which separates limbs of one colour. */
function drawContours({pixels, depths, shapeIndexes, width, pixelsPerCm}: Canvas): void {
  const distance = Math.ceil(CONTOUR_WIDTH_CM * pixelsPerCm);
  const offsets = [-distance, distance, -distance * width, distance * width];
  const isBehindEdge = (pixelIndex: number, depth: number): boolean =>
    offsets.some(
      offset =>
        shapeIndexes[pixelIndex + offset] !== shapeIndexes[pixelIndex] &&
        (depths[pixelIndex + offset] ?? -Infinity) > depth + CONTOUR_MIN_DEPTH_CM,
    );
  for (let pixelIndex = 0; pixelIndex < depths.length; pixelIndex++) {
    const depth = depths[pixelIndex] ?? -Infinity;
    if (depth > -Infinity && isBehindEdge(pixelIndex, depth)) {
      for (let offset = pixelIndex * 4; offset < pixelIndex * 4 + 3; offset++) {
        pixels[offset] = (pixels[offset] ?? 0) * CONTOUR_BRIGHTNESS;
      }
    }
  }
}

/** Draws camera-space `shapes` with a depth buffer and returns RGBA pixels. */
export function rasterizeShapes(shapes: Shape[], viewport: Viewport): Uint8ClampedArray {
  const pixelCount = viewport.width * viewport.height;
  const canvas: Canvas = {
    ...viewport,
    pixels: new Uint8ClampedArray(pixelCount * 4),
    depths: new Float32Array(pixelCount).fill(-Infinity),
    shapeIndexes: new Uint16Array(pixelCount),
  };
  // Translucent shapes blend over what is behind them, so they are drawn last.
  [...shapes]
    .sort((a, b) => (b.opacity ?? 1) - (a.opacity ?? 1))
    .forEach((shape, shapeIndex) => drawShape(canvas, shape, shapeIndex));
  drawContours(canvas);
  return canvas.pixels;
}
