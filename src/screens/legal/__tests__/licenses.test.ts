import { dependencies } from '../../../../package.json';
import { licenseTexts, packages } from '../../../assets/licenses.json';

const packageNames = packages.map(({ name }) => name);

describe('the output of `npm run licenses`', () => {
  it('lists every runtime dependency', () => {
    expect(
      Object.keys(dependencies).filter(name => !packageNames.includes(name)),
    ).toEqual([]);
  });

  it.each([
    ['FFmpeg', 'LGPL-2.1-or-later'],
    ['Nunito Sans', 'OFL-1.1'],
    ['Noto Sans Arabic', 'OFL-1.1'],
    ['Noto Sans Gurmukhi', 'OFL-1.1'],
    ['Noto Nastaliq Urdu', 'OFL-1.1'],
  ])('lists %s under %s', (name, licenseId) => {
    expect(packages).toContainEqual(
      expect.objectContaining({ name, licenseIds: [licenseId] }),
    );
  });

  it('has a copyright line for every package', () => {
    expect(
      packages.filter(({ notice }) => !notice.includes('Copyright')),
    ).toEqual([]);
  });

  it('has exactly the license texts that its packages use', () => {
    expect(new Set(Object.keys(licenseTexts))).toEqual(
      new Set(packages.flatMap(({ licenseIds }) => licenseIds)),
    );
  });
});
