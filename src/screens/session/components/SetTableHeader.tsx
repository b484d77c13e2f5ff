import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import type {SetColumn} from '../../../domain/session/setColumns';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Exercise} from '../../../models/exercise';
import {getColumnClass, MAX_TABLE_FONT_SCALE} from './SetRowView';

const TEXT_PROPS = {
  variant: 'tag',
  color: 'textSecondary',
  maxFontSizeMultiplier: MAX_TABLE_FONT_SCALE,
} as const;

interface SetTableHeaderProps {
  columns: readonly SetColumn[];
  exercise: Exercise | undefined;
}

export const SetTableHeader = memo(function SetTableHeaderView({
  columns,
  exercise,
}: SetTableHeaderProps): ReactElement {
  const {t} = useTranslation('session');
  const {weightUnit, distanceUnit} = useFormatters();

  function getTitle({input, isOptional}: SetColumn): string {
    if (input !== 'weightKg') {
      return input === 'distanceMeters' ? distanceUnit : t(`sets.columns.${input}`);
    }
    if (exercise?.isAssisted) {
      return t('sets.columns.assistance', {unit: weightUnit});
    }
    return isOptional ? t('sets.columns.added', {unit: weightUnit}) : weightUnit;
  }

  return (
    <View aria-hidden className="flex-row gap-1 pr-12 pt-0.5">
      <View className="flex-1 flex-row">
        <Text {...TEXT_PROPS} className="w-10 text-center">
          {t('sets.set')}
        </Text>
        <Text {...TEXT_PROPS} className="flex-1">
          {t('sets.lastTime')}
        </Text>
      </View>
      {columns.map(column => (
        <Text
          key={column.field}
          {...TEXT_PROPS}
          className={`text-center ${getColumnClass(column)}`}>
          {getTitle(column)}
        </Text>
      ))}
    </View>
  );
});
