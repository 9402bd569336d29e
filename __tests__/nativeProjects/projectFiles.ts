import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: tagName => tagName === 'uses-permission',
});

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(__dirname, '../..', ...segments);
}

export function readText(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Attributes and child elements become properties. Throws on malformed XML. */
export function readXml(relativePath: string) {
  return xmlParser.parse(readText(relativePath), true);
}

export function readPlist(relativePath: string) {
  return parsePlist(readText(relativePath));
}
