import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { dependencies } from '../../package.json';
import type { LicensedPackage } from '../../src/screens/legal/LicenseData';

const SOURCE_MAP_PATHS = [
  'build/android/index.android.bundle.map',
  'build/ios/main.jsbundle.map',
];
const FONT_DIRECTORY = 'src/assets/fonts';
const FONT_LICENSE_SUFFIX = '-OFL.txt';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;
/** These state their copyright only in their source files. */
const META_PACKAGE_PATTERN = /^(@react-native\/|metro-)/;
const COPYRIGHT_LINE_PATTERN =
  /(?<=^[\s_]*)Copyright (\([cC]\)|©|\d{4}|(?!Holder)[A-Z])[^_\n]*/gm;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const manifestSchema = z.object({
  name: z.string(),
  license: z.string(),
  author: z
    .union([
      z.string(),
      z.object({ name: z.string() }).transform(({ name }) => name),
    ])
    .optional(),
});

/** Finds the packages in the release bundles, and the dependencies that ship only native code. */
export function findNpmPackages(): LicensedPackage[] {
  const directories = new Set([
    ...Object.keys(dependencies).map(name =>
      path.resolve('node_modules', name),
    ),
    ...SOURCE_MAP_PATHS.flatMap(findBundledDirectories),
  ]);
  const packages = [...directories].map(readPackage);
  return [...new Map(packages.map(entry => [entry.name, entry])).values()];
}

export function findFonts(): LicensedPackage[] {
  return readdirSync(FONT_DIRECTORY)
    .filter(fileName => fileName.endsWith(FONT_LICENSE_SUFFIX))
    .map(fileName => ({
      name: path
        .basename(fileName, FONT_LICENSE_SUFFIX)
        .replace(/\B[A-Z]/g, ' $&'),
      licenseIds: ['OFL-1.1'],
      notice: readCopyrightLines(path.join(FONT_DIRECTORY, fileName)).join(
        '\n',
      ),
    }));
}

function findBundledDirectories(sourceMapPath: string): string[] {
  const { sources } = sourceMapSchema.parse(readJson(sourceMapPath));
  return sources.flatMap(
    source => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
  );
}

function readPackage(directory: string): LicensedPackage {
  const { name, license, author } = manifestSchema.parse(
    readJson(path.join(directory, 'package.json')),
  );
  const copyrightLines = readdirSync(directory)
    .filter(fileName => /^licen[cs]e/i.test(fileName))
    .flatMap(fileName => readCopyrightLines(path.join(directory, fileName)));
  return {
    name,
    licenseIds: license.split(' AND '),
    notice:
      copyrightLines.join('\n') || `Copyright ${getAuthorName(name, author)}`,
  };
}

function getAuthorName(packageName: string, author: string | undefined) {
  if (META_PACKAGE_PATTERN.test(packageName)) {
    return 'Meta Platforms, Inc. and affiliates.';
  }
  // npm's author format is "Name <email> (url)".
  return author?.replace(/\s*[<(].*/, '') || `the ${packageName} authors`;
}

function readCopyrightLines(filePath: string): string[] {
  const lines = readFileSync(filePath, 'utf8')
    .replaceAll('&copy;', '©')
    .replaceAll('&ndash;', '–')
    .match(COPYRIGHT_LINE_PATTERN);
  return [...new Set(lines?.map(line => line.trim()))];
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}
