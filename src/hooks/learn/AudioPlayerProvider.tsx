import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import type {VideoRef} from 'react-native-video';
import {clampValue} from '../../domain/clampValue';
import type {Article} from '../../models/article';
import {AudioPlayerContext, type AudioPlayer, type PlaybackStatus} from './AudioPlayerContext';
import {useResumePositions} from './useResumePositions';

/** The most listening that is repeated after the system ends the app. */
const SAVE_INTERVAL_SECONDS = 5;

interface Track {
  article: Article;
  startSeconds: number;
  positionSeconds: number;
  isPlaying: boolean;
  isBuffering: boolean;
  hasFailed: boolean;
}

function getTrackStatus({hasFailed, isBuffering, isPlaying}: Track): PlaybackStatus {
  if (hasFailed) {
    return 'failed';
  }
  if (isBuffering) {
    return 'buffering';
  }
  return isPlaying ? 'playing' : 'paused';
}

/** Keeps the video library out of start-up. */
function loadAudioOutput(): typeof import('./AudioOutput').AudioOutput {
  return require('./AudioOutput').AudioOutput;
}

/**
 * Sits above the navigator, so that audio outlives the article's screen. The native player exists
 * only after the user presses play: Android crashes if its service starts in the background.
 */
export function AudioPlayerProvider({children}: {children: ReactNode}): ReactElement {
  const outputRef = useRef<VideoRef>(null);
  const [track, setTrack] = useState<Track | null>(null);
  const {getResumeSeconds, saveResumeSeconds} = useResumePositions();

  function updateTrack(changes: Partial<Track>): void {
    setTrack(current => current && {...current, ...changes});
  }

  function savePosition(): void {
    if (track) {
      saveResumeSeconds(track.article.id, track.positionSeconds);
    }
  }

  function getPlayback(article: Article): ReturnType<AudioPlayer['getPlayback']> {
    return track?.article.id === article.id
      ? {status: getTrackStatus(track), positionSeconds: track.positionSeconds}
      : {status: 'stopped', positionSeconds: getResumeSeconds(article.id)};
  }

  const player: AudioPlayer = {
    loadedArticle: track?.article ?? null,
    getPlayback,
    play(article) {
      const {status, positionSeconds} = getPlayback(article);
      if (status === 'stopped' || status === 'failed') {
        savePosition();
        setTrack({
          article,
          startSeconds: positionSeconds,
          positionSeconds,
          isPlaying: true,
          isBuffering: true,
          hasFailed: false,
        });
      } else {
        outputRef.current?.resume();
        updateTrack({isPlaying: true});
      }
    },
    pause() {
      outputRef.current?.pause();
      updateTrack({isPlaying: false, isBuffering: false});
      savePosition();
    },
    seek(article, seconds) {
      // A position at the very end would leave nothing to play.
      const positionSeconds = clampValue(seconds, 0, article.audioSeconds - 1);
      saveResumeSeconds(article.id, positionSeconds);
      if (track?.article.id === article.id) {
        outputRef.current?.seek(positionSeconds);
        updateTrack({positionSeconds});
      }
    },
    stop() {
      savePosition();
      setTrack(null);
    },
  };

  function renderOutput({article, startSeconds}: Track): ReactElement {
    const AudioOutput = loadAudioOutput();
    return (
      <AudioOutput
        key={article.id}
        ref={outputRef}
        article={article}
        startSeconds={startSeconds}
        onBuffer={({isBuffering}) => updateTrack({isBuffering})}
        onPlaybackStateChanged={({isPlaying}) =>
          updateTrack(isPlaying ? {isPlaying, isBuffering: false} : {isPlaying})
        }
        onProgress={({currentTime}) => {
          updateTrack({positionSeconds: currentTime});
          if (Math.abs(currentTime - getResumeSeconds(article.id)) >= SAVE_INTERVAL_SECONDS) {
            saveResumeSeconds(article.id, currentTime);
          }
        }}
        onEnd={() => {
          saveResumeSeconds(article.id, 0);
          setTrack(null);
        }}
        onError={() => updateTrack({hasFailed: true})}
      />
    );
  }

  return (
    <AudioPlayerContext value={player}>
      {children}
      {track && !track.hasFailed && renderOutput(track)}
    </AudioPlayerContext>
  );
}
