import {z} from 'zod/v3';
import {useStoredValue, type StoredValueDefinition} from '../useStoredValue';

const RESUME_POSITIONS: StoredValueDefinition<Record<string, number>> = {
  name: 'audioPositions',
  scope: 'user',
  schema: z.record(z.number().nonnegative()),
  defaultValue: {},
};

export interface ResumePositions {
  getResumeSeconds(articleId: string): number;
  saveResumeSeconds(articleId: string, seconds: number): void;
}

export function useResumePositions(): ResumePositions {
  const {value, setValue} = useStoredValue(RESUME_POSITIONS);
  return {
    getResumeSeconds: articleId => value[articleId] ?? 0,
    saveResumeSeconds(articleId, seconds) {
      // A failed write costs only the resume position, so it does not interrupt the listener.
      setValue({...value, [articleId]: seconds}).catch(() => undefined);
    },
  };
}
