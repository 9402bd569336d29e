/** The report prints on white paper, so it does not use the app's dark theme. */
export const REPORT_COLORS = {
  text: '#14122b',
  secondaryText: '#4a4c5e',
  accent: '#3b2f96',
  border: '#d9d9e3',
  gridLine: '#b9bac7',
  redFlag: '#9c1c1c',
};
