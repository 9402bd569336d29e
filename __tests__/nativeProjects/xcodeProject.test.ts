import { readdirSync } from 'node:fs';
import { XcodeProject } from '@bacons/xcode';
import sharp from 'sharp';
import { resolveProjectPath } from './projectFiles';

const project = XcodeProject.open(
  resolveProjectPath('ios/Sotto.xcodeproj/project.pbxproj'),
);
const target = project.rootObject.getMainAppTarget('ios');

function getBuildSettings(configurationName: string) {
  const { buildConfigurations = [] } =
    target?.props.buildConfigurationList.props ?? {};
  return buildConfigurations.find(
    ({ props }) => props.name === configurationName,
  )?.props.buildSettings;
}

it('compiles every source file', () => {
  const sourcePaths = readdirSync(resolveProjectPath('ios/Sotto'))
    .filter(fileName => /\.(swift|mm)$/.test(fileName))
    .map(fileName => `Sotto/${fileName}`);

  const compiledPaths = target
    ?.getSourcesBuildPhase()
    .props.files.map(file => file.props.fileRef?.props.path);

  expect(compiledPaths?.sort()).toEqual(sourcePaths.sort());
});

it('copies the fonts, the asset catalog and the privacy manifest', () => {
  const copiedPaths = target
    ?.getResourcesBuildPhase()
    .props.files.map(file => file.props.fileRef?.props.path);

  expect(copiedPaths?.sort()).toEqual([
    '../src/assets/fonts',
    'Sotto/Images.xcassets',
    'Sotto/PrivacyInfo.xcprivacy',
  ]);
});

it('targets iPhone only', () => {
  expect(getBuildSettings('Release')).toHaveProperty(
    'TARGETED_DEVICE_FAMILY',
    1,
  );
});

it('embeds the dev entry in debug builds only', () => {
  expect(getBuildSettings('Debug')).toHaveProperty(
    'ENTRY_FILE',
    'dev/phoneEntry.js',
  );
  expect(getBuildSettings('Release')).not.toHaveProperty('ENTRY_FILE');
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
