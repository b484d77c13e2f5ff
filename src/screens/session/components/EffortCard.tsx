import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useTaskActions} from '../../../hooks/tasks/useTaskActions';
import {EFFORT_LEVELS, type DailyTask} from '../../../models/dailyTask';

export const EffortCard = memo(function EffortCardView({task}: {task: DailyTask}): ReactElement {
  const {t} = useTranslation(['session', 'today', 'training']);
  const {rateTask} = useTaskActions();
  return (
    <Card role="radiogroup" aria-label={t('effort')} padding="compact" className="flex-row gap-1">
      {EFFORT_LEVELS.map(level => {
        const isSelected = level === task.effort;
        const label = t(`training:effort.${level}`);
        const color = isSelected ? 'accent' : 'textPrimary';
        return (
          <Pressable
            key={level}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('today:task.effortLabel', {effort: level, label})}
            onPress={() => rateTask(task, level)}
            className={`min-h-[52px] flex-1 items-center justify-center rounded-row border py-1 active:opacity-60 ${isSelected ? 'border-accent bg-accent-tint' : 'border-surface-inset bg-surface-inset'}`}>
            <Text variant="rowTitle" color={color}>
              {level}
            </Text>
            <Text
              variant="caption"
              color={color}
              maxFontSizeMultiplier={1.3}
              className="text-center">
              {label}
            </Text>
          </Pressable>
        );
      })}
    </Card>
  );
});
