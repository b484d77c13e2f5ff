import type {Routine} from '../../src/models/program';
import {bodyweightRoutines} from './bodyweight';
import {cardioRoutines} from './cardio';
import {freeWeightRoutines} from './freeWeight';
import {gymRoutines} from './gym';
import {mobilityRoutines} from './mobility';

export const routines: Routine[] = [
  ...bodyweightRoutines,
  ...freeWeightRoutines,
  ...gymRoutines,
  ...cardioRoutines,
  ...mobilityRoutines,
];
