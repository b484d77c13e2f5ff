import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionMenu, type MenuAction} from '../../../components/ActionMenu';
import {Card} from '../../../components/Card';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {ArrowDown, Dumbbell, Flag, Flame, Trash} from '../../../components/icons';
import {findRecordSets} from '../../../domain/session/records';
import {findMatchingSet, getCategoryIndex, getLoggedSets} from '../../../domain/session/setRows';
import type {SetLogger} from '../../../hooks/session/useSetLogger';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Exercise} from '../../../models/exercise';
import {SET_KINDS} from '../../../models/target';
import {SetRowView} from './SetRowView';
import {SetTableFooter} from './SetTableFooter';
import {SetTableHeader} from './SetTableHeader';

const KIND_ICONS = {working: Dumbbell, warmup: Flame, drop: ArrowDown, failure: Flag};

interface SetTableProps {
  logger: SetLogger;
  exercise: Exercise | undefined;
}

export function SetTable({logger, exercise}: SetTableProps): ReactElement {
  const {t} = useTranslation('session');
  const {formatWeight} = useFormatters();
  const [optionsKey, setOptionsKey] = useState<string>();
  const {rows, columns, priorHistory, confirmation} = logger;
  const sets = rows.map(row => row.set);
  const lastSets = (priorHistory.lastSession ?? priorHistory.exercise?.lastResult)?.setLogs ?? [];
  const recordSets = findRecordSets(priorHistory.exercise?.bests, getLoggedSets(rows), exercise);

  function listRowActions(key: string): MenuAction[] {
    const kindActions = SET_KINDS.map(kind => ({
      label: t(`sets.kinds.${kind}`),
      icon: KIND_ICONS[kind],
      onPress: () => logger.changeKind(key, kind),
    }));
    const removeAction = {
      label: t('sets.remove'),
      icon: Trash,
      isDestructive: true,
      onPress: () => logger.removeRow(key),
    };
    return rows.length > 1 ? [...kindActions, removeAction] : kindActions;
  }

  return (
    <Card padding="compact" className="gap-1 pb-1">
      <SetTableHeader columns={columns} exercise={exercise} />
      {rows.map((row, index) => (
        <SetRowView
          key={row.key}
          row={row}
          setNumber={getCategoryIndex(sets, index) + 1}
          columns={columns}
          lastSet={findMatchingSet(sets, index, lastSets)}
          isRecord={row.isLogged && recordSets.includes(row.set)}
          actions={logger.rowActions}
          onOpenOptions={setOptionsKey}
        />
      ))}
      <SetTableFooter logger={logger} exercise={exercise} />
      {optionsKey !== undefined && (
        <ActionMenu
          isOpen
          title={t('sets.set')}
          actions={listRowActions(optionsKey)}
          onClose={() => setOptionsKey(undefined)}
        />
      )}
      {confirmation && (
        <ConfirmDialog
          isOpen
          title={t('weightCheck.title', {weight: formatWeight(confirmation.weightKg)})}
          message={t('weightCheck.message')}
          confirmLabel={t('weightCheck.confirm')}
          cancelLabel={t('weightCheck.cancel')}
          onConfirm={confirmation.confirm}
          onCancel={confirmation.cancel}
        />
      )}
    </Card>
  );
}
