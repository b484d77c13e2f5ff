import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {getDemoAssets} from '../../assets/demos';

interface ExercisePictureProps {
  exerciseId: string;
  size: number;
}

/** A decorative still with no background: the first frame of the bundled animation. */
export function ExercisePicture({exerciseId, size}: ExercisePictureProps): ReactElement {
  return (
    <Image
      source={getDemoAssets(exerciseId)?.animation}
      autoplay={false}
      useAppleWebpCodec={false}
      contentFit="contain"
      style={{width: size, height: size}}
    />
  );
}
