import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getStoredTasks} from '../../domain/taskQueries';
import {
  completeTaskAsPlanned,
  createSingleTask,
  hasOnlyTargetSets,
  reopenTask,
  skipTask,
} from '../../domain/taskUpdates';
import {playHaptic} from '../../lib/haptics';
import {showToast} from '../../lib/toast';
import type {DailyTask} from '../../models/dailyTask';
import type {Exercise} from '../../models/exercise';
import {useWriteRecords} from '../store/useWriteRecords';
import {useUpdateTask} from './useUpdateTask';

/** Each action stores its change, and offers Undo where the change could be accidental. */
export interface TaskActions {
  addTask(exercise: Exercise, date: string): Promise<void>;
  /** `weightKg` completes a target that has no weight yet. */
  completeTask(task: DailyTask, weightKg?: number): Promise<void>;
  skipTask(task: DailyTask): Promise<void>;
  /** Keeps the sets, unless they only repeat the target. */
  reopenTask(task: DailyTask): Promise<void>;
  rateTask(task: DailyTask, effort: number): Promise<void>;
  removeTask(task: DailyTask): Promise<boolean>;
}

export function useTaskActions(): TaskActions {
  const {t} = useTranslation(['today', 'common']);
  const writeRecords = useWriteRecords();
  const updateTask = useUpdateTask();

  return useMemo(() => {
    function offerUndo(
      change: 'added' | 'done' | 'skipped' | 'removed',
      task: DailyTask,
      undo: (currentTask: DailyTask) => DailyTask,
    ): void {
      showToast({
        message: t(`toast.${change}`, {name: task.exerciseName}),
        tone: change === 'done' ? 'success' : 'info',
        action: {label: t('common:actions.undo'), onPress: () => updateTask(task, undo)},
      });
    }

    return {
      async addTask(exercise, date) {
        const task = createSingleTask(exercise, date, 0);
        const isStored = await writeRecords(snapshot => ({
          dailyTasks: [{...task, position: getStoredTasks(snapshot, date).length}],
        }));
        if (isStored) {
          offerUndo('added', task, current => ({...current, deleted: true}));
        }
      },
      async completeTask(task, weightKg) {
        const isStored = await updateTask(task, (current, now) =>
          completeTaskAsPlanned(
            {
              ...current,
              target: {...current.target, weightKg: current.target.weightKg ?? weightKg},
            },
            now,
          ),
        );
        if (isStored) {
          playHaptic('success');
          offerUndo('done', task, current => reopenTask(current, task.setLogs));
        }
      },
      async skipTask(task) {
        if (await updateTask(task, skipTask)) {
          offerUndo('skipped', task, current => reopenTask(current, current.setLogs));
        }
      },
      async reopenTask(task) {
        await updateTask(task, current =>
          reopenTask(
            current,
            current.status === 'done' && hasOnlyTargetSets(current) ? [] : current.setLogs,
          ),
        );
      },
      async rateTask(task, effort) {
        playHaptic('selection');
        await updateTask(task, current => ({...current, effort}));
      },
      async removeTask(task) {
        const isStored = await updateTask(task, current => ({...current, deleted: true}));
        if (isStored) {
          offerUndo('removed', task, current => ({...current, deleted: false}));
        }
        return isStored;
      },
    };
  }, [t, writeRecords, updateTask]);
}
