import {useState} from 'react';
import {requestProgram} from '../../api/coach';
import {useServices} from '../../contexts/ServicesContext';
import {createRandomId} from '../../domain/ids';
import type {GenerationRequest, ProgramOptions} from '../../models/coach';
import type {ProgramWithPlan} from '../../models/program';
import {getCoachFailure, useCoachRequest, type CoachFailure} from './useCoachRequest';

export interface ProgramGeneration {
  /** The latest program. A failed regeneration keeps it. */
  result?: {program: ProgramWithPlan; options: ProgramOptions};
  isGenerating: boolean;
  failure?: CoachFailure;
  generateProgram(options: ProgramOptions, onGenerated?: () => void): void;
}

export function useProgramGeneration(): ProgramGeneration {
  const {firebase} = useServices();
  const [result, setResult] = useState<ProgramGeneration['result']>();
  const {mutate, isPending, error, variables} = useCoachRequest((request: GenerationRequest) =>
    requestProgram(firebase.functions, request),
  );

  function generateProgram(options: ProgramOptions, onGenerated?: () => void): void {
    // If only the response was lost, the same id fetches that program without using the quota.
    const isRetry = error && JSON.stringify(variables.options) === JSON.stringify(options);
    const programId = isRetry ? variables.programId : createRandomId();
    mutate(
      {programId, previousProgramId: result?.program.id, options},
      {
        onSuccess({program}) {
          setResult({program, options});
          onGenerated?.();
        },
      },
    );
  }

  const failure = error ? getCoachFailure(error) : undefined;
  return {result, isGenerating: isPending, failure, generateProgram};
}
