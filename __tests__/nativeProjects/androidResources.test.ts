import { colors } from '../../src/theme/colors';
import { MARK_PATH } from '../../src/theme/mark';
import { readText, readXml } from './projectFiles';

function readResource(name: string) {
  return readXml(`android/app/src/main/res/${name}.xml`);
}

it('declares the nine languages', () => {
  const tags = ['en', 'es', 'fr', 'pa', 'ar', 'ur', 'zh-Hans', 'ja', 'vi'];

  expect(readResource('xml/locales_config')['locale-config'].locale).toEqual(
    tags.map(tag => ({ 'android:name': tag })),
  );
});

it('has the same colors as the theme', () => {
  expect(readResource('values/colors').resources.color).toEqual([
    { name: 'accent', '#text': colors.accent },
    { name: 'background', '#text': colors.background },
    { name: 'surface_elevated', '#text': colors.surfaceElevated },
  ]);
});

it('launches on the background color before Android 12', () => {
  const [baseTheme] = readResource('values/styles').resources.style;

  expect(baseTheme.item).toContainEqual({
    name: 'android:windowBackground',
    '#text': '@color/background',
  });
});

it('launches on the background color from Android 12', () => {
  expect(readResource('values-v31/styles').resources.style.item).toContainEqual(
    {
      name: 'android:windowSplashScreenBackground',
      '#text': '@color/background',
    },
  );
});

it('draws edge to edge', () => {
  expect(readText('android/gradle.properties')).toMatch(
    /^edgeToEdgeEnabled=true$/m,
  );
});

it('has a monochrome launcher icon', () => {
  expect(
    readResource('mipmap-anydpi-v26/ic_launcher')['adaptive-icon'].monochrome,
  ).toEqual({
    'android:drawable': '@drawable/ic_launcher_foreground',
  });
});

it.each(['ic_launcher_foreground', 'ic_notification'])(
  'draws the current mark in %s',
  name => {
    const { path } = readResource(`drawable/${name}`).vector.group;

    expect(path['android:pathData']).toBe(MARK_PATH);
  },
);

it('protects the notification icon from resource shrinking', () => {
  const { resources } = readResource('raw/app_sotto_tinnitus_keep');

  expect(resources['tools:keep']).toBe('@drawable/ic_notification');
});
