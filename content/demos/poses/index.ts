import type {DemoMap} from '../demo';
import {ARM_DEMOS} from './arms';
import {BACK_DEMOS} from './back';
import {CARDIO_DEMOS} from './cardio';
import {CHEST_DEMOS} from './chest';
import {CORE_DEMOS} from './core';
import {HIP_DEMOS} from './hips';
import {LEG_DEMOS} from './legs';
import {LUNGE_DEMOS} from './lunges';
import {MOBILITY_DEMOS} from './mobility';
import {SHOULDER_DEMOS} from './shoulders';
import {WARMUP_DEMOS} from './warmup';

export const DEMOS: DemoMap = {
  ...CHEST_DEMOS,
  ...BACK_DEMOS,
  ...SHOULDER_DEMOS,
  ...ARM_DEMOS,
  ...LEG_DEMOS,
  ...LUNGE_DEMOS,
  ...HIP_DEMOS,
  ...CORE_DEMOS,
  ...CARDIO_DEMOS,
  ...WARMUP_DEMOS,
  ...MOBILITY_DEMOS,
};
