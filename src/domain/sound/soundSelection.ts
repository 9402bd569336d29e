/** The settings field in which each screen stores its selection. */
export const SELECTION_KEYS = {
  sounds: 'editorSelection',
  sleep: 'sleepSelection',
} as const;
export type SelectionOrigin = keyof typeof SELECTION_KEYS;

export function isSelectionOrigin(origin: string): origin is SelectionOrigin {
  return origin in SELECTION_KEYS;
}
