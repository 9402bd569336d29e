import { createUniqueName, getNameError, normalizeName } from '../names';

describe('normalizeName', () => {
  it.each([
    ['  Night rain ', 'Night rain'],
    ['Night\n\train', 'Night rain'],
    ['\u3000夜の雨\u00a0', '夜の雨'],
    ['\u200b', ''],
  ])('turns %j into %j', (text, expectedName) => {
    expect(normalizeName(text)).toBe(expectedName);
  });
});

describe('getNameError', () => {
  it.each([
    ['', 'empty'],
    ['a'.repeat(40), null],
    ['a'.repeat(41), 'tooLong'],
    ['NIGHT RAIN', 'duplicate'],
    ['مطر الليل', null],
  ])('maps %j to %j', (name, expectedError) => {
    expect(getNameError(name, ['Night rain'])).toBe(expectedError);
  });
});

describe('createUniqueName', () => {
  it.each([
    [[], 'Pink noise'],
    [['Pink noise'], 'Pink noise 2'],
    [['pink noise', 'Pink noise 2'], 'Pink noise 3'],
  ])('avoids %j with %j', (usedNames, expectedName) => {
    expect(createUniqueName('Pink noise', usedNames)).toBe(expectedName);
  });
});
