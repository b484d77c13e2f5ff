import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ExerciseDemo} from '../../../components/exercises/ExerciseDemo';
import {Icon} from '../../../components/Icon';
import {Target as TargetIcon, TrendingDown, TrendingUp} from '../../../components/icons';
import {Text} from '../../../components/Text';
import {isWeightMissing, type TargetChange} from '../../../domain/resolveTarget';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Exercise} from '../../../models/exercise';
import type {Target} from '../../../models/target';

/** The demo takes this share of the window height, so that the first sets stay in view. */
const DEMO_HEIGHT_RATIO = 0.2;

interface TargetCardProps {
  exercise: Exercise | undefined;
  target: Target;
  change: TargetChange | undefined;
  isDone: boolean;
}

/** The demonstration, the target and the reason for its latest change. */
export const TargetCard = memo(function TargetCardContent({
  exercise,
  target,
  change,
  isDone,
}: TargetCardProps): ReactElement {
  const {t} = useTranslation('session');
  const navigation = useNavigation();
  const {height} = useWindowDimensions();
  const {formatTarget, formatChange} = useFormatters();
  const changeText = change && formatChange(change, target, exercise);
  const hint =
    isWeightMissing(target, exercise) && !isDone ? t('askWeight') : exercise?.formCues[0];
  const caption = changeText?.sentence ?? hint;
  const isHarder = changeText?.difference?.isHarder;

  return (
    <Card padding="compact" className="gap-1.5">
      {exercise && (
        <ExerciseDemo exercise={exercise} height={Math.round(height * DEMO_HEIGHT_RATIO)}>
          <Button
            label={t('howTo')}
            variant="surface"
            size="small"
            maxFontSizeMultiplier={1.2}
            onPress={() => navigation.navigate('ExerciseGuide', {exerciseId: exercise.id})}
          />
        </ExerciseDemo>
      )}
      <View accessible className="flex-row items-center gap-2.5 px-1">
        {isHarder === undefined ? (
          <Icon icon={TargetIcon} size={20} color="accent" />
        ) : (
          <Icon
            icon={isHarder ? TrendingUp : TrendingDown}
            size={20}
            color={isHarder ? 'success' : 'warning'}
          />
        )}
        <View className="flex-1">
          <Text variant="rowTitle">{t('target', {target: formatTarget(target, exercise)})}</Text>
          {caption !== undefined && <Text variant="secondary">{caption}</Text>}
        </View>
      </View>
    </Card>
  );
});
