import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Text} from '../Text';
import {EFFORT_LEVELS} from '../../models/dailyTask';

interface EffortRowProps {
  effort: number | undefined;
  onChange(effort: number): void;
}

export function EffortRow({effort, onChange}: EffortRowProps): ReactElement {
  const {t} = useTranslation(['today', 'training']);
  return (
    <View
      role="radiogroup"
      aria-label={t('task.effortQuestion')}
      className="flex-row flex-wrap items-center gap-x-1.5 px-1.5 pb-0.5">
      <Text variant="secondary" className="pl-1.5">
        {t('task.effortQuestion')}
      </Text>
      <View className="min-w-[220px] flex-1 flex-row">
        {EFFORT_LEVELS.map(level => (
          <Pressable
            key={level}
            role="radio"
            aria-label={t('task.effortLabel', {
              effort: level,
              label: t(`training:effort.${level}`),
            })}
            aria-checked={level === effort}
            onPress={() => onChange(level)}
            className="min-h-11 flex-1 px-0.5 py-[5px] active:opacity-60">
            <View
              className={`flex-1 items-center justify-center rounded-thumbnail ${level === effort ? 'bg-accent' : 'bg-surface'}`}>
              <Text variant="rowTitle" color={level === effort ? 'surface' : 'textPrimary'}>
                {level}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
