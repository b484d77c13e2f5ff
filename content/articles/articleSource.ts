import type {Article} from '../../src/models/article';

export interface ArticleSource extends Pick<
  Article,
  'id' | 'title' | 'summary' | 'topic' | 'body'
> {
  /** The script of the audio overview. Numbers are spelled out for the speech synthesizer. */
  narration: string;
}
