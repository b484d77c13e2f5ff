import type {MovementPattern} from '../../models/exercise';

export type SessionKind = 'lifting' | 'steady' | 'intervals' | 'mobility';

export interface SessionTemplate {
  name: string;
  kind: SessionKind;
  /** One exercise each, in order of priority: a short session drops the last ones. */
  patterns: readonly MovementPattern[];
}

function createLiftingTemplate(name: string, ...patterns: MovementPattern[]): SessionTemplate {
  return {name, kind: 'lifting', patterns};
}

// prettier-ignore
export const FULL_BODY_SPLIT = [
  createLiftingTemplate('Full body', 'squat', 'horizontal_push', 'horizontal_pull', 'hip_extension', 'core_stability', 'shoulder_raise', 'elbow_flexion', 'calf_raise'),
  createLiftingTemplate('Full body', 'hinge', 'vertical_push', 'vertical_pull', 'lunge', 'core_flexion', 'elbow_extension', 'rear_shoulder', 'knee_flexion'),
  createLiftingTemplate('Full body', 'squat', 'horizontal_pull', 'horizontal_push', 'hinge', 'core_rotation', 'rear_shoulder', 'elbow_flexion', 'calf_raise'),
];

// prettier-ignore
const TEMPLATES = {
  upperA: createLiftingTemplate('Upper body', 'horizontal_push', 'horizontal_pull', 'vertical_push', 'vertical_pull', 'elbow_extension', 'elbow_flexion', 'rear_shoulder', 'shoulder_raise'),
  upperB: createLiftingTemplate('Upper body', 'vertical_push', 'vertical_pull', 'horizontal_push', 'horizontal_pull', 'shoulder_raise', 'elbow_flexion', 'elbow_extension', 'rear_shoulder'),
  lowerA: createLiftingTemplate('Lower body', 'squat', 'hinge', 'lunge', 'core_stability', 'knee_flexion', 'calf_raise', 'hip_abduction'),
  lowerB: createLiftingTemplate('Lower body', 'hinge', 'squat', 'hip_extension', 'core_flexion', 'lunge', 'knee_extension', 'calf_raise'),
  push: createLiftingTemplate('Push', 'horizontal_push', 'vertical_push', 'horizontal_push', 'shoulder_raise', 'elbow_extension', 'core_flexion', 'chest_fly'),
  pull: createLiftingTemplate('Pull', 'horizontal_pull', 'vertical_pull', 'rear_shoulder', 'elbow_flexion', 'core_rotation', 'horizontal_pull', 'shrug'),
};
const {upperA, upperB, lowerA, lowerB, push, pull} = TEMPLATES;

/** By session count. Neighbours, the last and the first included, train different muscles. */
export const BODY_PART_SPLITS: Readonly<Record<number, readonly SessionTemplate[]>> = {
  2: [upperA, lowerA],
  3: [push, lowerA, pull],
  4: [upperA, lowerA, upperB, lowerB],
  5: [upperA, lowerA, push, pull, lowerB],
  6: [push, pull, lowerA, push, pull, lowerB],
};

export const STEADY_TEMPLATE: SessionTemplate = {
  name: 'Steady cardio',
  kind: 'steady',
  patterns: [],
};

export const INTERVALS_TEMPLATE: SessionTemplate = {
  name: 'Intervals',
  kind: 'intervals',
  patterns: ['conditioning', 'conditioning', 'core_stability', 'conditioning'],
};

export const MOBILITY_TEMPLATE: SessionTemplate = {
  name: 'Mobility',
  kind: 'mobility',
  patterns: Array.from({length: 9}, () => 'stretch'),
};
