import {useRef, useState} from 'react';
import type {ProgressListener} from '../../db/importExport/transferRecords';
import {ImportError} from '../../domain/import/importError';

export type TransferStage = 'reading' | 'importing' | 'undoing' | 'restoring' | 'exporting';

export interface TransferActivity {
  stage: TransferStage;
  /** From 0 to 1; null until the stage has reported progress. */
  progress: number | null;
}

export interface TransferFailure {
  stage: TransferStage;
  /** Null if the cause is not the file's content. */
  importError: ImportError | null;
}

export interface TransferControls {
  /** Shows `stage`, and resolves once React has had a turn to render it. */
  startStage(stage: TransferStage): Promise<ProgressListener>;
  /** Hides the progress while the operation continues, as behind the share sheet. */
  hideProgress(): void;
}

export interface TransferRunner {
  activity: TransferActivity | null;
  failure: TransferFailure | null;
  /** Ignores the call while another operation runs. A rejection becomes `failure`. */
  runOperation(operation: (controls: TransferControls) => Promise<void>): void;
  clearFailure(): void;
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Runs one import, export or restore operation at a time, and reports its progress and failure. */
export function useTransferRunner(): TransferRunner {
  const [activity, setActivity] = useState<TransferActivity | null>(null);
  const [failure, setFailure] = useState<TransferFailure | null>(null);
  const isRunning = useRef(false);

  async function runOperation(
    operation: (controls: TransferControls) => Promise<void>,
  ): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    let currentStage: TransferStage = 'reading';
    try {
      await operation({
        async startStage(stage) {
          currentStage = stage;
          setActivity({stage, progress: null});
          await yieldToEventLoop();
          return progress => setActivity({stage, progress});
        },
        hideProgress: () => setActivity(null),
      });
    } catch (error) {
      setFailure({stage: currentStage, importError: error instanceof ImportError ? error : null});
    } finally {
      isRunning.current = false;
      setActivity(null);
    }
  }

  return {activity, failure, runOperation, clearFailure: () => setFailure(null)};
}
