import {useMemo, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useStore} from '../../contexts/StoreContext';
import {createImportPlan, type ImportPlan} from '../../domain/import/importPlan';
import type {UnitSystem} from '../../models/profile';
import {useExercises} from '../catalog/useExercises';
import {readImportDraft, type ImportDraft} from './importDraft';
import {pickImportFile} from './pickImportFile';
import type {TransferRunner} from './useTransferRunner';

export interface ImportDraftState {
  /** Null until a file has been read. */
  preview: {draft: ImportDraft; plan: ImportPlan} | null;
  /** True while the user has yet to say which units the file is in. */
  needsUnits: boolean;
  pickFile(): void;
  selectUnits(unitSystem: UnitSystem): void;
  /** A null `exerciseId` keeps the name as a custom exercise. */
  correctMatch(matchKey: string, exerciseId: string | null): void;
  discardDraft(): void;
}

/** The steps of an import that write nothing: the file, its units and the exercise matches. */
export function useImportDraft({runOperation}: TransferRunner): ImportDraftState {
  const {fileAccess, clock} = useServices();
  const store = useStore();
  const {exerciseMap} = useExercises();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [areUnitsSelected, setAreUnitsSelected] = useState(false);

  const preview = useMemo(
    () => draft && {draft, plan: createImportPlan({...draft, exercises: exerciseMap})},
    [draft, exerciseMap],
  );
  const isPlanEmpty = preview?.plan.setCount === 0;

  return {
    preview,
    needsUnits: Boolean(draft?.parsedExport.usesDefaultUnits) && !areUnitsSelected && !isPlanEmpty,

    pickFile: () =>
      runOperation(async ({startStage}) => {
        const file = await pickImportFile(fileAccess);
        if (file) {
          const onProgress = await startStage('reading');
          // Metric leaves the file's numbers unconverted, as the unit question shows them.
          const source = {
            file,
            text: await file.readText(),
            unitSystem: 'metric' as const,
            corrections: {},
          };
          setDraft(await readImportDraft(source, {store, today: clock.getToday()}, onProgress));
          setAreUnitsSelected(false);
        }
      }),

    selectUnits: unitSystem =>
      runOperation(async ({startStage}) => {
        if (draft && draft.unitSystem !== unitSystem) {
          const onProgress = await startStage('reading');
          setDraft(
            await readImportDraft(
              {...draft, unitSystem},
              {store, today: clock.getToday()},
              onProgress,
            ),
          );
        }
        setAreUnitsSelected(true);
      }),

    correctMatch: (matchKey, exerciseId) =>
      setDraft(
        current =>
          current && {...current, corrections: {...current.corrections, [matchKey]: exerciseId}},
      ),

    discardDraft: () => setDraft(null),
  };
}
