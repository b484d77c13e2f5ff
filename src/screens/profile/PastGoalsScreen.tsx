import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Trophy} from '../../components/icons';
import {Screen} from '../../components/Screen';
import {useGoals} from '../../hooks/goals/useGoals';
import type {RootScreenProps} from '../../navigation/types';
import {GoalRow} from './components/GoalRow';

export function PastGoalsScreen({navigation}: RootScreenProps<'PastGoals'>): ReactElement {
  const {t} = useTranslation('profile');
  const entries = useGoals()
    .filter(({goal}) => !goal.active)
    .reverse();
  return (
    <Screen title={t('goals.past')}>
      <Card padding={entries.length > 0 ? 'list' : 'regular'}>
        {entries.length === 0 && (
          <EmptyState
            icon={Trophy}
            title={t('goals.noPastTitle')}
            message={t('goals.noPastMessage')}
          />
        )}
        {entries.map(entry => (
          <GoalRow
            key={entry.goal.id}
            entry={entry}
            onPress={() => navigation.navigate('GoalEditor', {goalId: entry.goal.id})}
          />
        ))}
      </Card>
    </Screen>
  );
}
