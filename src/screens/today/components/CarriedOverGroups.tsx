import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays} from '../../../domain/dates';
import {findTaskToRate} from '../../../domain/dayStatus';
import {useCarriedOverGroups} from '../../../hooks/tasks/useCarriedOverGroups';
import {TaskGroupCard} from './TaskGroupCard';

/** The workouts that began before midnight and are still in progress. */
export function CarriedOverGroups({today}: {today: string}): ReactElement[] {
  const {t} = useTranslation('today');
  const groups = useCarriedOverGroups();
  return groups.map(group => (
    <TaskGroupCard
      key={group.id}
      group={group}
      date={addDays(today, -1)}
      caption={t('group.carriedOver')}
      taskIdToRate={findTaskToRate({groups})}
    />
  ));
}
