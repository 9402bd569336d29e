import {
  type ArtworkSubject,
  isSceneName,
  type SceneName,
} from '../../theme/artwork';

/** Quick Relief shows the scene of its ambience, and its own scene for a plain noise. */
export function getQuickReliefScene(subject: ArtworkSubject | null): SceneName {
  return subject && isSceneName(subject) ? subject : 'ocean';
}
