import { readXml } from './projectFiles';

function readManifest(sourceSet: 'main' | 'debug' | 'release') {
  return readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`).manifest;
}

const { application, 'uses-permission': permissions } = readManifest('main');

describe('background audio', () => {
  it.each(['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK'])(
    'requests %s',
    name => {
      expect(permissions).toContainEqual({
        'android:name': `android.permission.${name}`,
      });
    },
  );

  it('declares the media playback service', () => {
    expect(application.service).toMatchObject({
      'android:name':
        'com.swmansion.audioapi.system.CentralizedForegroundService',
      'android:foregroundServiceType': 'mediaPlayback',
      'android:exported': 'false',
    });
  });

  it('keeps the service running after the task is removed', () => {
    expect(application.service['android:stopWithTask']).toBe('false');
  });
});

describe('permissions', () => {
  it.each([
    'ACCESS_NOTIFICATION_POLICY',
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'SCHEDULE_EXACT_ALARM',
    'WRITE_EXTERNAL_STORAGE',
  ])('removes %s from the merged manifest', name => {
    expect(permissions).toContainEqual({
      'android:name': `android.permission.${name}`,
      'tools:node': 'remove',
    });
  });

  it('removes INTERNET from release builds', () => {
    expect(readManifest('release')['uses-permission']).toEqual([
      { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
    ]);
  });

  it('keeps INTERNET in debug builds', () => {
    expect(readManifest('debug')['uses-permission']).toEqual([
      { 'android:name': 'android.permission.INTERNET' },
    ]);
  });
});

describe('backup', () => {
  it('is disabled on every Android version', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes every storage domain from %s',
    transport => {
      const rules = readXml(
        'android/app/src/main/res/xml/data_extraction_rules.xml',
      );

      expect(rules['data-extraction-rules'][transport].exclude).toEqual([
        { domain: 'root', path: '.' },
        { domain: 'file', path: '.' },
        { domain: 'database', path: '.' },
        { domain: 'sharedpref', path: '.' },
        { domain: 'external', path: '.' },
      ]);
    },
  );
});

it('supports right-to-left layout', () => {
  expect(application['android:supportsRtl']).toBe('true');
});

it('stays in portrait', () => {
  expect(application.activity['android:screenOrientation']).toBe('portrait');
});
