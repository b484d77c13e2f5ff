import {Image} from 'expo-image';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {getDemoAssets} from '../../assets/demos';
import {Icon} from '../Icon';
import {Dumbbell} from '../icons';

const FIGURE_RATIO = 0.88;

interface ExerciseThumbnailProps {
  exerciseId: string;
  size?: number;
  /** Use `inset` directly on a card. */
  background?: 'surface' | 'inset';
}

/** A decorative still of the exercise, or an icon if it has no bundled demonstration. */
export const ExerciseThumbnail = memo(function ExerciseThumbnailView({
  exerciseId,
  size = 50,
  background = 'surface',
}: ExerciseThumbnailProps): ReactElement {
  const thumbnail = getDemoAssets(exerciseId)?.thumbnail;
  const backgroundClass = background === 'surface' ? 'bg-surface' : 'bg-surface-inset';
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-thumbnail ${backgroundClass}`}
      style={{width: size, height: size}}>
      {thumbnail === undefined ? (
        <Icon icon={Dumbbell} size={size / 2} color="controlBorder" />
      ) : (
        <Image
          source={thumbnail}
          recyclingKey={exerciseId}
          contentFit="contain"
          style={{width: size * FIGURE_RATIO, height: size * FIGURE_RATIO}}
        />
      )}
    </View>
  );
});
