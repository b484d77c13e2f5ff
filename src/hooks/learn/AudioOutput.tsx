import {useMemo, type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Video, {type ReactVideoEvents, type VideoRef} from 'react-native-video';
import type {Article} from '../../models/article';

const PROGRESS_INTERVAL_MS = 500;

interface AudioOutputProps extends ReactVideoEvents {
  ref: Ref<VideoRef>;
  article: Article;
  startSeconds: number;
}

/**
 * Plays from the moment it mounts, in the background too. It has no `paused` prop, because the lock
 * screen and audio focus also pause it natively: control it through `ref`, and follow its events.
 */
export function AudioOutput({
  article,
  startSeconds,
  ...videoProps
}: AudioOutputProps): ReactElement {
  const {t} = useTranslation();
  const source = useMemo(
    () => ({
      uri: article.audioUrl,
      startPosition: Math.round(startSeconds * 1000),
      metadata: {title: article.title, artist: t('appName')},
    }),
    [article, startSeconds, t],
  );
  return (
    <Video
      {...videoProps}
      testID="audioOutput"
      source={source}
      playInBackground
      playWhenInactive
      showNotificationControls
      ignoreSilentSwitch="ignore"
      preventsDisplaySleepDuringVideoPlayback={false}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      style={styles.hidden}
    />
  );
}

const styles = StyleSheet.create({hidden: {position: 'absolute', width: 0, height: 0}});
