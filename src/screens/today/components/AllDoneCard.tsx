import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {CelebrationIcon} from '../../../components/CelebrationIcon';
import {Check} from '../../../components/icons';
import {Text} from '../../../components/Text';
import type {PlanContext} from '../../../domain/dayPlan';
import {useNextWorkoutText} from './useNextWorkoutText';

export function AllDoneCard({context}: {context: PlanContext}): ReactElement {
  const {t} = useTranslation('today');
  const nextWorkout = useNextWorkoutText(context);
  return (
    <Card className="flex-row items-center gap-3">
      <CelebrationIcon icon={Check} />
      <View className="flex-1">
        <Text variant="cardTitle" role="heading">
          {t('allDone.title')}
        </Text>
        <Text variant="secondary">{nextWorkout ?? t('allDone.message')}</Text>
      </View>
    </Card>
  );
}
