import {DOMParser} from '@xmldom/xmldom';
import {readFileSync} from 'node:fs';
import {resolveFromRoot} from '../../scripts/lib/paths';

export function readText(relativePath: string): string {
  return readFileSync(resolveFromRoot(relativePath), 'utf8');
}

/** Throws if the file is not well-formed XML. */
export function readXml(relativePath: string): Element {
  const errorHandler = (_level: string, message: string) => {
    throw new SyntaxError(`${relativePath} is malformed: ${message}`);
  };
  return new DOMParser({errorHandler}).parseFromString(readText(relativePath), 'text/xml')
    .documentElement;
}

export function findElements(parent: Element, tagName: string): Element[] {
  return Array.from(parent.getElementsByTagName(tagName));
}

export function getAttributes(element: Element): Record<string, string> {
  return Object.fromEntries(Array.from(element.attributes).map(({name, value}) => [name, value]));
}

/** Returns the name that an entry file passes to `AppRegistry.registerComponent`. */
export function readComponentName(entryPath: string): string | undefined {
  return readText(entryPath).match(/registerComponent\('(\w+)'/)?.[1];
}
