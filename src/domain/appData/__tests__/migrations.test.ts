import { migrateData } from '../migrations';

const migrations: Parameters<typeof migrateData>[1] = [
  data => ({ history: `${data.history}>2` }),
  data => ({ history: `${data.history}>3` }),
];

describe('migrateData', () => {
  it.each([
    [1, '1>2>3'],
    [2, '2>3'],
    [3, '3'],
  ])(
    'applies the migrations after version %i in order',
    (schemaVersion, expectedHistory) => {
      const data = { schemaVersion, history: String(schemaVersion) };

      expect(migrateData(data, migrations).history).toBe(expectedHistory);
    },
  );
});
