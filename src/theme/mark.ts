/** Sotto's mark, a wave that decays to a flat line. Stroke it with round caps. */
export const MARK_PATH =
  'M3 20C4.5 12 5.5 3 8 3C12 3 13 36 17.5 36C22 36 22.5 9.5 26.5 9.5C30.5 9.5 31 27 35 27C39 27 39.5 16.5 43.5 16.5C47 16.5 48 21.5 51.5 21.5C54 21.5 55 20 57.5 20H63';
export const MARK_VIEW_BOX = '0 0 66 40';
