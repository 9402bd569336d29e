import { MARK_PATH } from '../../src/theme/artwork';
import { colors } from '../../src/theme/colors';
import { readXml } from './projectFiles';

function readResource(name: string) {
  return readXml(`android/app/src/main/res/${name}.xml`);
}

it('has the same colors as the theme', () => {
  expect(readResource('values/colors').resources.color).toEqual([
    { name: 'accent', '#text': colors.accent },
    { name: 'background', '#text': colors.background },
    { name: 'surface_elevated', '#text': colors.surfaceElevated },
  ]);
});

it.each(['ic_launcher_foreground', 'ic_notification'])(
  'draws the current mark in %s',
  name => {
    const { path } = readResource(`drawable/${name}`).vector.group;

    expect(path['android:pathData']).toBe(MARK_PATH);
  },
);
