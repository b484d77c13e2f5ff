import type {ProgramWithPlan} from '../../src/models/program';
import {defineProgram} from './defineProgram';
import {dumbbellStrength} from './dumbbellStrength';
import {first5k} from './first5k';
import {firstPullUp} from './firstPullUp';
import {gluteBuilder} from './gluteBuilder';
import {hiitStarter} from './hiitStarter';
import {kettlebellHiit} from './kettlebellHiit';
import {liftAndLean} from './liftAndLean';
import {moveFreely} from './moveFreely';
import {powerliftingBuild} from './powerliftingBuild';
import {roadTo10k} from './roadTo10k';
import {strengthBase} from './strengthBase';
import {upperLowerMuscle} from './upperLowerMuscle';
import {walkAndTone} from './walkAndTone';

export const programs: ProgramWithPlan[] = [
  strengthBase,
  dumbbellStrength,
  upperLowerMuscle,
  powerliftingBuild,
  first5k,
  roadTo10k,
  walkAndTone,
  liftAndLean,
  hiitStarter,
  kettlebellHiit,
  firstPullUp,
  gluteBuilder,
  moveFreely,
].map(defineProgram);
