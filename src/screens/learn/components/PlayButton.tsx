import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Pressable} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Pause, Play} from '../../../components/icons';
import {useAudioPlayer} from '../../../hooks/learn/AudioPlayerContext';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {Article} from '../../../models/article';
import {useTheme} from '../../../themes/useTheme';

/** Offline it cannot start an article, but it still controls audio that is already loaded. */
export function PlayButton({article, size}: {article: Article; size: number}): ReactElement {
  const {t} = useTranslation('learn');
  const {colors} = useTheme();
  const player = useAudioPlayer();
  const isOnline = useIsOnline();
  const {status} = player.getPlayback(article);
  const isActive = status === 'playing' || status === 'buffering';
  const isDisabled = !isOnline && !isActive && status !== 'paused';
  return (
    <Pressable
      role="button"
      aria-label={isActive ? t('player.pause') : t('player.play')}
      disabled={isDisabled}
      onPress={() => (isActive ? player.pause() : player.play(article))}
      className={`items-center justify-center rounded-full bg-accent active:opacity-70 ${isDisabled ? 'opacity-40' : ''}`}
      style={{width: size, height: size}}>
      {status === 'buffering' ? (
        <ActivityIndicator color={colors.surface} />
      ) : (
        <Icon icon={isActive ? Pause : Play} color="surface" />
      )}
    </Pressable>
  );
}
