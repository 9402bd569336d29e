import { FakeKeyValueStore } from '../../../dev/fakes/FakeKeyValueStore';
import { fakeLogger } from '../../../dev/fakes/fakeLogger';
import { MirroredStorage } from '../MirroredStorage';

const PAGE_SIZE = 16 * 1024;

/** Models MMKV's file: writes append, and `clearAll` truncates to one page without zeroing it. */
class FileBackedStore extends FakeKeyValueStore {
  fileText = '';
  private offset = 0;

  override set(key: string, value: string) {
    super.set(key, value);
    const endOffset = this.offset + key.length + value.length;
    this.fileText =
      this.fileText.slice(0, this.offset) +
      key +
      value +
      this.fileText.slice(endOffset);
    this.offset = endOffset;
  }

  override clearAll() {
    super.clearAll();
    this.fileText = this.fileText.slice(0, PAGE_SIZE);
    this.offset = 0;
  }
}

describe('MirroredStorage', () => {
  it.each([0, 1] as const)(
    'leaves no replaced text in the file of instance %i',
    index => {
      const instances = [new FileBackedStore(), new FileBackedStore()] as const;
      const storage = new MirroredStorage(instances, fakeLogger);
      storage.commitChanges({ journal: 'private note '.repeat(5000) });

      storage.replaceEntries({ journal: '' });

      expect(instances[index].fileText).not.toContain('private');
    },
  );

  it.each([0, 1] as const)(
    'loads instance %i when its generation is higher',
    index => {
      const instances = [
        new FakeKeyValueStore(),
        new FakeKeyValueStore(),
      ] as const;
      new MirroredStorage(instances, fakeLogger).commitChanges({
        journal: 'old',
      });
      instances[index].set('journal', 'new');
      instances[index].set('generation', '2');

      expect(
        new MirroredStorage(instances, fakeLogger).loadEntries(
          entries => entries,
        ),
      ).toEqual({ journal: 'new' });
    },
  );
});
