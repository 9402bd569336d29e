import { MAX_NAME_LENGTH, nameSchema } from './schemas/primitives';

export type NameError = 'empty' | 'tooLong' | 'duplicate';

/** Trims `text` and collapses its whitespace, including pasted line breaks and zero-width spaces. */
export function normalizeName(text: string): string {
  return text.replace(/[\s\u200b]+/g, ' ').trim();
}

function isDuplicateName(name: string, usedNames: readonly string[]): boolean {
  const lowerCaseName = name.toLowerCase();
  return usedNames.some(usedName => usedName.toLowerCase() === lowerCaseName);
}

/** Validates the normalized `name` of a preset, a folder or a tag. */
export function getNameError(
  name: string,
  usedNames: readonly string[],
): NameError | null {
  if (!nameSchema.safeParse(name).success) {
    return name === '' ? 'empty' : 'tooLong';
  }
  return isDuplicateName(name, usedNames) ? 'duplicate' : null;
}

/** Returns `baseName`, followed by the lowest number that makes it unique if it is in use. */
export function createUniqueName(
  baseName: string,
  usedNames: readonly string[],
): string {
  let name = baseName;
  for (let suffix = 2; isDuplicateName(name, usedNames); suffix++) {
    name = `${baseName} ${suffix}`;
  }
  return name;
}

/** Returns the first of `baseNames` that is still short enough after it is made unique. */
export function suggestName(
  baseNames: readonly string[],
  usedNames: readonly string[],
): string | undefined {
  return baseNames
    .map(baseName => createUniqueName(baseName, usedNames))
    .find(name => name.length <= MAX_NAME_LENGTH);
}
