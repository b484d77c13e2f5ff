import {readFileSync} from 'node:fs';
import path from 'node:path';
import legal from './locales/en/legal.json';

test('docs/privacy.md has the same text as the policy in the app', () => {
  const {title, summary, sections} = legal.privacy;
  const expectedBlocks = [
    `# ${title}`,
    summary,
    ...sections.flatMap(({heading, paragraphs}) => [`## ${heading}`, ...paragraphs]),
  ];

  const markdown = readFileSync(path.join(__dirname, '../../docs/privacy.md'), 'utf8');

  expect(markdown.trim().split('\n\n')).toEqual(expectedBlocks);
});
