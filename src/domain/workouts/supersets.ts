import type {TaskTemplate} from '../../models/workout';

type SupersetTask = Pick<TaskTemplate, 'supersetId'>;

/** Returns, for each task, whether it alternates its sets with the next one. */
export function getSupersetLinks(tasks: readonly SupersetTask[]): boolean[] {
  return tasks.map(
    ({supersetId}, index) =>
      supersetId !== undefined && supersetId === tasks[index + 1]?.supersetId,
  );
}

export function isInSuperset(links: readonly boolean[], index: number): boolean {
  return Boolean(links[index] || links[index - 1]);
}

/** Gives each run of linked tasks one `supersetId`, and clears it on every other task. */
export function applySupersetLinks<T extends SupersetTask>(
  tasks: readonly T[],
  links: readonly boolean[],
): T[] {
  let runStartIndex = 0;
  return tasks.map((task, index) => {
    if (!links[index - 1]) {
      runStartIndex = index;
    }
    return {
      ...task,
      supersetId: isInSuperset(links, index) ? `superset${runStartIndex}` : undefined,
    };
  });
}
