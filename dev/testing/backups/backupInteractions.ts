import type { FakeFileService } from '../../fakes/FakeFileService';
import { advanceTimers, pressButton } from '../interactions';

/** Covers the progress state and the closing animation of the dialog. */
const RESTORE_DURATION_MS = 500;

export function chooseBackupFile(
  files: FakeFileService,
  text: string,
): Promise<void> {
  files.nextPickedFile = { name: 'backup.json', text };
  return pressButton(/Restore a backup/);
}

export async function confirmRestore(
  buttonName: 'Restore' | 'Replace my data',
): Promise<void> {
  await pressButton(buttonName);
  await advanceTimers(RESTORE_DURATION_MS);
}
