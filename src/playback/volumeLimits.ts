import { getEffectiveVolume } from '../domain/sound/soundVolume';
import type { PlaybackRequest, PlaybackSource } from './PlaybackState';

function getHighestVolume(source: PlaybackSource): number {
  switch (source.kind) {
    case 'noise':
      return Math.max(source.sound.volume, source.sound.ambienceVolume);
    case 'tone':
      return source.tone.volume;
    case 'music':
      return source.music.volume;
  }
}

function capSourceVolumes(
  source: PlaybackSource,
  maxVolume: number,
): PlaybackSource {
  switch (source.kind) {
    case 'noise': {
      const volume = Math.min(source.sound.volume, maxVolume);
      const ambienceVolume = Math.min(source.sound.ambienceVolume, maxVolume);
      return { ...source, sound: { ...source.sound, volume, ambienceVolume } };
    }
    case 'tone': {
      const volume = Math.min(source.tone.volume, maxVolume);
      return { ...source, tone: { ...source.tone, volume } };
    }
    case 'music': {
      const volume = Math.min(source.music.volume, maxVolume);
      return { ...source, music: { ...source.music, volume } };
    }
  }
}

/** Returns `request` itself when no volume exceeds `maxVolume`. */
export function capVolumes(
  request: PlaybackRequest,
  maxVolume: number,
): PlaybackRequest {
  return getHighestVolume(request.source) > maxVolume
    ? { ...request, source: capSourceVolumes(request.source, maxVolume) }
    : request;
}

export function isLouderNoise(
  source: PlaybackSource,
  referenceSource: PlaybackSource,
): boolean {
  return (
    source.kind === 'noise' &&
    referenceSource.kind === 'noise' &&
    getEffectiveVolume(source.sound) > getEffectiveVolume(referenceSource.sound)
  );
}
