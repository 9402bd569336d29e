import { createTestContext } from '../../../dev/testing/createTestContext';
import { DataValidationError } from '../../storage/storageErrors';
import { setLocale, updateSettings } from '../settingsActions';

describe('after updateSettings rejects an invalid value', () => {
  function createContextAfterRejection() {
    const context = createTestContext();
    expect(() => updateSettings(context, { musicVolume: 2 })).toThrow(
      DataValidationError,
    );
    return context;
  }

  it('the state has the previous value', () => {
    const { store } = createContextAfterRejection();

    expect(store.getState().settings.musicVolume).toBe(0.5);
  });

  it('a later write succeeds', () => {
    const context = createContextAfterRejection();

    setLocale(context, 'fr');

    expect(context.store.getState().profile.locale).toBe('fr');
  });
});
