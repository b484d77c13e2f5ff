import type {Article} from '../../src/models/article';
import audioDurations from '../audio/durations.json';
import {articleSources} from './articleSources';

const NEWEST_PUBLISHED_AT = Date.UTC(2027, 0, 10);
const PUBLISH_INTERVAL_MS = 60_000;

/** Returns the starter articles, whose audio is served from `<mediaBaseUrl>/audio/`. */
export function createArticles(mediaBaseUrl: string): Article[] {
  const audioSecondsById: Record<string, number> = audioDurations;
  return articleSources.map(({id, title, summary, topic, body}, index) => {
    const audioSeconds = audioSecondsById[id];
    if (audioSeconds === undefined) {
      throw new Error(`article ${id} has no audio; run content/audio/generateAudio.ts`);
    }
    return {
      id,
      title,
      summary,
      topic,
      body,
      audioUrl: `${mediaBaseUrl}/audio/${id}.m4a`,
      audioSeconds,
      isComputerVoice: true,
      isPro: true,
      // Learn lists the newest article first, so descending times keep the order of the sources.
      publishedAt: NEWEST_PUBLISHED_AT - index * PUBLISH_INTERVAL_MS,
    };
  });
}
