const WORDS_PER_MINUTE = 200;

export interface ArticleBlock {
  kind: 'heading' | 'listItem' | 'paragraph';
  text: string;
}

/** Splits an article's `body` into one block per non-empty line. */
export function parseArticleBody(body: string): ArticleBlock[] {
  return body
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '')
    .map(parseLine);
}

function parseLine(line: string): ArticleBlock {
  if (line.startsWith('## ')) {
    return {kind: 'heading', text: line.slice('## '.length)};
  }
  if (line.startsWith('- ')) {
    return {kind: 'listItem', text: line.slice('- '.length)};
  }
  return {kind: 'paragraph', text: line};
}

export function countWords(body: string): number {
  return body.split(/\s+/).filter(token => /\w/.test(token)).length;
}

export function estimateReadingMinutes(body: string): number {
  return Math.max(1, Math.round(countWords(body) / WORDS_PER_MINUTE));
}
