import type {Exercise} from '../../src/models/exercise';
import {armsExercises} from './arms';
import {backExercises} from './back';
import {cardioExercises} from './cardio';
import {chestExercises} from './chest';
import {coreExercises} from './core';
import {defineExercise} from './defineExercise';
import {hipsExercises} from './hips';
import {legsExercises} from './legs';
import {mobilityExercises} from './mobility';
import {shouldersExercises} from './shoulders';
import {warmupExercises} from './warmup';

export const exercises: Exercise[] = [
  ...chestExercises,
  ...backExercises,
  ...shouldersExercises,
  ...armsExercises,
  ...legsExercises,
  ...hipsExercises,
  ...coreExercises,
  ...cardioExercises,
  ...warmupExercises,
  ...mobilityExercises,
].map(defineExercise);
