import { readdirSync } from 'node:fs';
import { XcodeProject } from '@bacons/xcode';
import sharp from 'sharp';
import { readPlist, resolveProjectPath } from './projectFiles';

const project = XcodeProject.open(
  resolveProjectPath('ios/Sotto.xcodeproj/project.pbxproj'),
);
const target = project.rootObject.getMainAppTarget('ios');

it('compiles every source file', () => {
  const sourcePaths = readdirSync(resolveProjectPath('ios/Sotto'))
    .filter(fileName => /\.(swift|mm)$/.test(fileName))
    .map(fileName => `Sotto/${fileName}`);

  const compiledPaths = target
    ?.getSourcesBuildPhase()
    .props.files.map(file => file.props.fileRef?.props.path);

  expect(compiledPaths?.sort()).toEqual(sourcePaths.sort());
});

it('has an opaque App Store icon', async () => {
  const iconPath = resolveProjectPath(
    'ios/Sotto/Images.xcassets/AppIcon.appiconset/icon-1024@1x.png',
  );

  expect(await sharp(iconPath).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

it('registers the icon font and every bundled font', () => {
  const fontPaths = readdirSync(resolveProjectPath('src/assets/fonts'))
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => `fonts/${fileName}`);

  expect(readPlist('ios/Sotto/Info.plist')).toHaveProperty('UIAppFonts', [
    'Ionicons.ttf',
    ...fontPaths.sort(),
  ]);
});

it('lets the native stack’s view controllers set the status bar', () => {
  expect(readPlist('ios/Sotto/Info.plist')).toHaveProperty(
    'UIViewControllerBasedStatusBarAppearance',
    true,
  );
});
