// Writes the licence notices of the app's direct dependencies to src/assets/licenses.json.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../package.json';
import {ROOT_DIRECTORY} from './lib/paths';

/** Most notices repeat the same paragraphs, so the file stores each one once. */
const paragraphs: string[] = [];

function getParagraphIndex(paragraph: string): number {
  return paragraphs.includes(paragraph)
    ? paragraphs.indexOf(paragraph)
    : paragraphs.push(paragraph) - 1;
}

function readPackageLicense(name: string): {
  name: string;
  license: string;
  paragraphIndexes: number[];
} {
  const packageDirectory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  const {license} = JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
  const notices = readdirSync(packageDirectory)
    .filter(fileName => /^licen[cs]e/i.test(fileName))
    .map(fileName => readFileSync(path.join(packageDirectory, fileName), 'utf8'));
  const text = notices.join('\n\n') || `${license}: https://spdx.org/licenses/${license}.html`;
  const paragraphIndexes = text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => getParagraphIndex(paragraph.replace(/\s+/g, ' ').trim()));
  return {name, license, paragraphIndexes};
}

const packages = Object.keys(dependencies).map(readPackageLicense);
writeFileSync(
  path.join(ROOT_DIRECTORY, 'src/assets/licenses.json'),
  `${JSON.stringify({packages, paragraphs})}\n`,
);
