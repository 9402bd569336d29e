import { readText } from './projectFiles';

const { version, codegenConfig } = JSON.parse(readText('package.json'));
const { name: componentName } = JSON.parse(readText('app.json'));

function findValues(relativePath: string, pattern: RegExp) {
  return [...readText(relativePath).matchAll(pattern)].map(match => match[1]);
}

describe('Android', () => {
  it('has the version of package.json', () => {
    expect(
      findValues('android/app/build.gradle', /versionName "(.+)"/g),
    ).toEqual([version]);
  });

  it('starts the component of app.json', () => {
    expect(
      findValues(
        'android/app/src/main/java/app/sotto/tinnitus/MainActivity.kt',
        /getMainComponentName.+"(.+)"/g,
      ),
    ).toEqual([componentName]);
  });
});

describe('iOS', () => {
  it('has the version of package.json in both configurations', () => {
    expect(
      findValues(
        'ios/Sotto.xcodeproj/project.pbxproj',
        /MARKETING_VERSION = (.+);/g,
      ),
    ).toEqual([version, version]);
  });

  it('starts the component of app.json', () => {
    expect(
      findValues('ios/Sotto/AppDelegate.swift', /withModuleName: "(.+)"/g),
    ).toEqual([componentName]);
  });

  it('implements the billing class that package.json registers', () => {
    expect(
      findValues('ios/Sotto/StoreBillingModule.mm', /@implementation (\w+)/g),
    ).toEqual([codegenConfig.ios.modulesProvider.StoreBilling]);
  });
});
