import {randomInt} from 'node:crypto';
import type {CollectionReference} from 'firebase-admin/firestore';
import {listProgramCandidates} from '../../../src/domain/planner/exerciseSelection';
import {
  generatedProgramSchema,
  type GenerationRequest,
  type GenerationResponse,
} from '../../../src/models/coach';
import type {ProgramWithPlan} from '../../../src/models/program';
import {requirePro} from '../billing/requirePro';
import type {CoachDependencies} from './coachDependencies';
import {getCoachStatus} from './coachStatus';
import {spendQuota} from './dailyQuota';
import {describeProgram} from './describeProgram';
import {readOrCreate} from './readOrCreate';
import {retryOnce} from './retryOnce';
import {validatePlan} from './validatePlan';

const MAX_SEED = 2 ** 30;

/** Stores and returns a validated program. A repeated `programId` or a failure uses no quota. */
export async function generateProgram(
  dependencies: CoachDependencies,
  uid: string,
  request: GenerationRequest,
): Promise<GenerationResponse> {
  await requirePro(dependencies, uid);
  const programs = dependencies.firestore.collection(`users/${uid}/programs`);
  const program = await readOrCreate(
    () => readProgram(programs, request.programId),
    () =>
      spendQuota(dependencies, uid, 'generation', () =>
        createProgram(dependencies, uid, programs, request),
      ),
  );
  return {program, status: await getCoachStatus(dependencies, uid)};
}

async function readProgram(
  programs: CollectionReference,
  programId: string,
): Promise<ProgramWithPlan | undefined> {
  const snapshot = await programs.doc(programId).get();
  return snapshot.exists ? generatedProgramSchema.parse(snapshot.data()) : undefined;
}

async function createProgram(
  {getCoachEngine, readCatalog}: CoachDependencies,
  uid: string,
  programs: CollectionReference,
  {programId, previousProgramId, options}: GenerationRequest,
): Promise<ProgramWithPlan> {
  const catalog = await readCatalog();
  const previous = previousProgramId ? await readProgram(programs, previousProgramId) : undefined;
  const {equipment, experience} = options;
  const allowedExercises = listProgramCandidates([...catalog.values()], equipment, experience);
  const previousPlan = previous && {blocks: previous.blocks};
  const plan = await retryOnce(async () => {
    const input = {options, allowedExercises, previousPlan, seed: randomInt(MAX_SEED)};
    return validatePlan(await getCoachEngine().createPlan(input), input);
  });
  const program = {
    id: programId,
    generatedFor: uid,
    ...describeProgram(plan, options, catalog),
    ...plan,
  };
  await programs.doc(programId).create(program);
  return program;
}
