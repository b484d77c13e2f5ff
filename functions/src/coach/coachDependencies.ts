import type {ExerciseMap} from '../../../src/models/exercise';
import type {BillingDependencies} from '../billing/storeVerifier';
import type {CoachEngine} from './coachEngine';

export interface CoachDependencies extends BillingDependencies {
  getCoachEngine(): CoachEngine;
  readCatalog(): Promise<ExerciseMap>;
}
