import {parseArticleBody} from './articleText';

test('parses headings, list items and paragraphs, and skips empty lines', () => {
  expect(parseArticleBody('Intro\r\n\r\n## Sleep\n- Go to bed\n-5 degrees')).toEqual([
    {kind: 'paragraph', text: 'Intro'},
    {kind: 'heading', text: 'Sleep'},
    {kind: 'listItem', text: 'Go to bed'},
    {kind: 'paragraph', text: '-5 degrees'},
  ]);
});
