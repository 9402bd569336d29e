import { readdirSync } from 'node:fs';
import { readPlist, resolveProjectPath } from './projectFiles';

describe('Info.plist', () => {
  const infoPlist = readPlist('ios/Sotto/Info.plist');

  it('allows background audio', () => {
    expect(infoPlist).toHaveProperty('UIBackgroundModes', ['audio']);
  });

  it('declares the nine languages', () => {
    expect(infoPlist).toHaveProperty('CFBundleLocalizations', [
      'en',
      'es',
      'fr',
      'pa',
      'ar',
      'ur',
      'zh-Hans',
      'ja',
      'vi',
    ]);
  });

  it('registers the icon font and every bundled font', () => {
    const fontPaths = readdirSync(resolveProjectPath('src/assets/fonts'))
      .filter(fileName => fileName.endsWith('.ttf'))
      .map(fileName => `fonts/${fileName}`);

    expect(infoPlist).toHaveProperty('UIAppFonts', [
      'Ionicons.ttf',
      ...fontPaths.sort(),
    ]);
  });

  it('names the scene delegate', () => {
    expect(infoPlist).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
  });

  it('is dark from launch on', () => {
    expect(infoPlist).toMatchObject({
      UILaunchScreen: { UIColorName: 'LaunchBackground' },
      UIUserInterfaceStyle: 'Dark',
    });
  });

  it('stays in portrait', () => {
    expect(infoPlist).toHaveProperty('UISupportedInterfaceOrientations', [
      'UIInterfaceOrientationPortrait',
    ]);
  });

  it.each(['NSMicrophoneUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    'has %s, which App Store upload requires',
    key => {
      expect(infoPlist).toHaveProperty(key, expect.stringContaining('Sotto'));
    },
  );
});

describe('PrivacyInfo.xcprivacy', () => {
  it('declares no tracking and no collected data', () => {
    expect(readPlist('ios/Sotto/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });
});
