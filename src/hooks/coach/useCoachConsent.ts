import {z} from 'zod/v3';
import {engineKindSchema, type EngineKind} from '../../models/coach';
import {useReportedWrite} from '../store/useReportedWrite';
import {useStoredValue, type StoredValueDefinition} from '../useStoredValue';

const CONSENTED_ENGINES: StoredValueDefinition<EngineKind[]> = {
  name: 'coachConsent',
  scope: 'user',
  schema: z.array(engineKindSchema),
  defaultValue: [],
};

interface CoachConsent {
  isLoaded: boolean;
  hasConsented: boolean;
  acceptDisclaimer(): Promise<boolean>;
}

/** Consent is per engine, because only a language model sends data to another company. */
export function useCoachConsent(engine: EngineKind): CoachConsent {
  const {value, isLoaded, setValue} = useStoredValue(CONSENTED_ENGINES);
  const reportWrite = useReportedWrite();
  return {
    isLoaded,
    hasConsented: value.includes(engine),
    acceptDisclaimer: () => reportWrite(setValue([...value, engine])),
  };
}
