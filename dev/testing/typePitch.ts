import { pressButton, typeText } from './interactions';

/** Enters `text` in the pitch dialog of the Tune tab. */
export async function typePitch(text: string): Promise<void> {
  await pressButton(/Type a pitch/);
  await typeText('Pitch in hertz', text);
  await pressButton('Done');
}
