import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Archive, Plus} from '../../../components/icons';
import {SettingsRow} from '../../../components/SettingsRow';
import {Text} from '../../../components/Text';
import {useGoals} from '../../../hooks/goals/useGoals';
import {GoalRow} from './GoalRow';

export function GoalsCard(): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const {navigate} = useNavigation();
  const entries = useGoals();
  const activeEntries = entries.filter(({goal}) => goal.active);
  const pastCount = entries.length - activeEntries.length;
  return (
    <Card
      title={t('goals.title')}
      padding="none"
      className="px-3.5 py-2"
      action={
        <Button
          label={t('common:actions.add')}
          accessibilityLabel={t('goals.add')}
          icon={Plus}
          variant="tinted"
          size="small"
          onPress={() => navigate('GoalEditor')}
        />
      }>
      {activeEntries.length === 0 && (
        <Text variant="secondary" className="pb-2">
          {t('goals.empty')}
        </Text>
      )}
      {activeEntries.map(entry => (
        <GoalRow
          key={entry.goal.id}
          entry={entry}
          onPress={() => navigate('GoalEditor', {goalId: entry.goal.id})}
        />
      ))}
      {pastCount > 0 && (
        <SettingsRow
          icon={Archive}
          label={t('goals.past')}
          value={String(pastCount)}
          onPress={() => navigate('PastGoals')}
        />
      )}
    </Card>
  );
}
