import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';

type FigureName = 'workouts' | 'sets' | 'exercises' | 'programs';

export function FigureRow({
  counts,
}: {
  counts: readonly (readonly [FigureName, number])[];
}): ReactElement {
  const {t} = useTranslation('importExport');
  return (
    <View className="flex-row flex-wrap gap-[7px]">
      {counts.map(([name, count]) => {
        const value = t('figures.value', {count});
        const label = t(`figures.${name}`, {count});
        return (
          <View
            key={name}
            accessible
            aria-label={`${value} ${label}`}
            className="min-w-20 grow items-center rounded-row bg-surface-inset p-2">
            <Text variant="headline">{value}</Text>
            <Text variant="secondary">{label}</Text>
          </View>
        );
      })}
    </View>
  );
}
