import type { MusicStream } from '../../../src/services/AudioOutput';

/** Resolves to null when the browser cannot decode the file at `url`. */
export function loadAudioElement(
  url: string,
): Promise<HTMLAudioElement | null> {
  return new Promise(resolve => {
    const element = new Audio(url);
    element.onloadedmetadata = () =>
      resolve(element.duration > 0 ? element : null);
    element.onerror = () => resolve(null);
  });
}

export function createBrowserMusicStream(
  context: AudioContext,
  element: HTMLAudioElement,
): MusicStream {
  const output = context.createMediaElementSource(element);
  // Chromium jumps to the declared duration at the end, even that of a truncated file.
  let lastPositionSec = 0;

  function getPositionSec(): number {
    if (!element.ended) {
      lastPositionSec = element.currentTime;
    }
    return lastPositionSec;
  }

  element.ontimeupdate = getPositionSec;
  return {
    output,
    start(onEnded) {
      element.onended = onEnded;
      element.onerror = onEnded;
      // play() rejects when close() pauses the element before it has started.
      element.play().catch(() => {});
    },
    stop() {
      // An element cannot be scheduled. It plays into a silent output until close().
      element.onended = null;
      element.onerror = null;
    },
    getPositionSec,
    seek(positionSec) {
      lastPositionSec = positionSec;
      element.currentTime = positionSec;
    },
    setLooping(isLooping) {
      element.loop = isLooping;
    },
    close() {
      element.onended = null;
      element.onerror = null;
      element.pause();
      output.disconnect();
    },
  };
}
