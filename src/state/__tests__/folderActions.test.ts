import { createTestContext } from '../../../dev/testing/createTestContext';
import { deleteFolder } from '../folderActions';

describe('deleteFolder', () => {
  it('keeps the presets that were in it', () => {
    const context = createTestContext({ scenario: 'premium' });

    deleteFolder(context, 'folder-sleep');

    expect(
      context.store.getState().presets.map(({ folderId }) => folderId),
    ).toEqual([null, null, null, null]);
  });
});
