import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionMenu} from '../../../components/ActionMenu';
import {Button} from '../../../components/Button';
import {Check, ListChecks} from '../../../components/icons';
import {getPendingRows} from '../../../domain/session/setRows';
import {isCountedSet} from '../../../domain/sets';
import type {SetLogger} from '../../../hooks/session/useSetLogger';

interface FinishTaskButtonProps {
  label: string;
  logger: SetLogger;
  className?: string;
  onFinished(): void;
}

/** Logs every set if none is ticked, and asks about the rest if only some are. */
export function FinishTaskButton({
  label,
  logger,
  className,
  onFinished,
}: FinishTaskButtonProps): ReactElement {
  const {t} = useTranslation('session');
  const [isAsking, setIsAsking] = useState(false);
  const pendingCount = getPendingRows(logger.rows).length;
  const hasLoggedSets = logger.rows.some(row => row.isLogged && isCountedSet(row.set));

  function finishTask(logsPendingSets: boolean): void {
    logger.finishTask({logsPendingSets, onFinished});
  }

  return (
    <>
      <Button
        label={label}
        className={className}
        onPress={() =>
          hasLoggedSets && pendingCount > 0 ? setIsAsking(true) : finishTask(!hasLoggedSets)
        }
      />
      <ActionMenu
        isOpen={isAsking}
        title={t('unticked.title', {count: pendingCount})}
        onClose={() => setIsAsking(false)}
        actions={[
          {label: t('unticked.logAll'), icon: ListChecks, onPress: () => finishTask(true)},
          {label: t('unticked.logTicked'), icon: Check, onPress: () => finishTask(false)},
        ]}
      />
    </>
  );
}
