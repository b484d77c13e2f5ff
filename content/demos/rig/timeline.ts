import type {Demo} from '../demo';
import {interpolatePose} from './interpolatePose';
import type {Keyframe} from './pose';
import {solveSkeleton, type Skeleton} from './skeleton';

const DEFAULT_MOVE_MS = 950;
const MIN_FRAME_MS = 45;
/** Longer loops lower their frame rate, which bounds the file size. */
const TARGET_FRAME_COUNT = 28;

export interface Frame {
  skeleton: Skeleton;
  delayMs: number;
  /** Position in the loop, from 0 to 1. */
  phase: number;
  /** Index of the keyframe that this frame's move starts from. */
  keyframeIndex: number;
}

/** A cubic Hermite curve whose slope is 1 at a waypoint and 0 at any other keyframe. */
function easeProgress(time: number, from: Keyframe, to: Keyframe): number {
  const startTerm = from.isWaypoint ? time * (1 - time) ** 2 : 0;
  const endTerm = to.isWaypoint ? time ** 2 * (time - 1) : 0;
  return time ** 2 * (3 - 2 * time) + startTerm + endTerm;
}

function getMoveMs(keyframe: Keyframe): number {
  return keyframe.moveMs ?? DEFAULT_MOVE_MS;
}

/** Returns one loop of `demo`. Every keyframe is the first frame of its move. */
export function sampleFrames({keyframes, pivot}: Demo): Frame[] {
  const loopMs = keyframes.reduce((totalMs, keyframe) => totalMs + getMoveMs(keyframe), 0);
  const frameMs = Math.max(MIN_FRAME_MS, loopMs / TARGET_FRAME_COUNT);
  const frames: Frame[] = [];
  let elapsedMs = 0;
  keyframes.forEach((from, keyframeIndex) => {
    const to = keyframes[(keyframeIndex + 1) % keyframes.length] ?? from;
    const frameCount = Math.max(1, Math.round(getMoveMs(from) / frameMs));
    const stepMs = getMoveMs(from) / frameCount;
    for (let step = 0; step < frameCount; step++) {
      const progress = easeProgress(step / frameCount, from, to);
      frames.push({
        skeleton: solveSkeleton(interpolatePose(from, to, progress, pivot)),
        delayMs: Math.round(stepMs) + (step === 0 ? (from.holdMs ?? 0) : 0),
        phase: elapsedMs / loopMs,
        keyframeIndex,
      });
      elapsedMs += stepMs;
    }
  });
  return frames;
}
