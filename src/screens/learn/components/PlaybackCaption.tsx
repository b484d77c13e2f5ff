import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/Text';
import type {PlaybackStatus} from '../../../hooks/learn/AudioPlayerContext';
import {useIsOnline} from '../../../hooks/useIsOnline';

/** Shows why the audio cannot play, or else `text`. */
export function PlaybackCaption({
  status,
  text,
}: {
  status: PlaybackStatus;
  text: string;
}): ReactElement {
  const {t} = useTranslation(['learn', 'common']);
  const isOnline = useIsOnline();
  if (isOnline && status !== 'failed') {
    return (
      <Text variant="secondary" maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    );
  }
  return (
    <Text variant="secondary" color="warning" role="alert" maxFontSizeMultiplier={1.4}>
      {isOnline ? t('player.failed') : t('common:offline.title')}
    </Text>
  );
}
