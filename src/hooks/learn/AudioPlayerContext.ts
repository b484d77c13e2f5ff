import {createContext} from 'react';
import {useRequiredContext} from '../../contexts/useRequiredContext';
import type {Article} from '../../models/article';

export type PlaybackStatus = 'stopped' | 'buffering' | 'playing' | 'paused' | 'failed';

/** The app's one audio player. An article that is not loaded is `stopped` at its resume position. */
export interface AudioPlayer {
  loadedArticle: Article | null;
  getPlayback(article: Article): {status: PlaybackStatus; positionSeconds: number};
  play(article: Article): void;
  pause(): void;
  seek(article: Article, seconds: number): void;
  stop(): void;
}

export const AudioPlayerContext = createContext<AudioPlayer | null>(null);
AudioPlayerContext.displayName = 'AudioPlayerContext';

export function useAudioPlayer(): AudioPlayer {
  return useRequiredContext(AudioPlayerContext);
}
