import {getMean} from '../statistics';

/** What a goal asks of a program. The three shares are fractions of the training days. */
export interface TrainingFocus {
  liftingShare: number;
  cardioShare: number;
  mobilityShare: number;
  /** The reps of a main lift in the heaviest block. */
  mainReps: number;
  mainRestSeconds: number;
}

const CARDIO_FOCUS = createFocus([0.3, 0.7, 0], 12, 60);
const GENERAL_FOCUS = createFocus([0.7, 0.3, 0], 10, 90);

const FOCUS_BY_GOAL: ReadonlyMap<string, TrainingFocus> = new Map([
  ['strength', createFocus([1, 0, 0], 5, 180)],
  ['muscle', createFocus([1, 0, 0], 8, 120)],
  ['weight_loss', createFocus([0.6, 0.4, 0], 10, 75)],
  ['endurance', CARDIO_FOCUS],
  ['cardio', CARDIO_FOCUS],
  ['mobility', createFocus([0.3, 0, 0.7], 10, 75)],
]);

function createFocus(
  [liftingShare, cardioShare, mobilityShare]: [number, number, number],
  mainReps: number,
  mainRestSeconds: number,
): TrainingFocus {
  return {liftingShare, cardioShare, mobilityShare, mainReps, mainRestSeconds};
}

/** Averages the shares of `goals`. The goals that involve the most lifting set its reps and rest. */
export function blendGoals(goals: readonly string[]): TrainingFocus {
  const focuses = goals.flatMap(goal => FOCUS_BY_GOAL.get(goal) ?? []);
  if (focuses.length === 0) {
    return GENERAL_FOCUS;
  }
  const maxLiftingShare = Math.max(...focuses.map(focus => focus.liftingShare));
  const liftingFocuses = focuses.filter(focus => focus.liftingShare === maxLiftingShare);
  return {
    liftingShare: getMeanValue(focuses, 'liftingShare'),
    cardioShare: getMeanValue(focuses, 'cardioShare'),
    mobilityShare: getMeanValue(focuses, 'mobilityShare'),
    mainReps: Math.floor(getMeanValue(liftingFocuses, 'mainReps')),
    mainRestSeconds: Math.round(getMeanValue(liftingFocuses, 'mainRestSeconds') / 15) * 15,
  };
}

function getMeanValue(focuses: readonly TrainingFocus[], field: keyof TrainingFocus): number {
  return getMean(focuses.map(focus => focus[field]));
}
