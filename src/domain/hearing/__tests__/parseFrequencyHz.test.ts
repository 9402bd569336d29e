import { parseFrequencyHz } from '../parseFrequencyHz';

describe('parseFrequencyHz', () => {
  it.each([
    '6000',
    '6,000',
    '6.000',
    '6 000',
    '6\u202f000',
    '6’000',
    ' 6000 Hz ',
    '6000.0',
    '6,000.2',
    '6k',
    '6 kHz',
    '٦٠٠٠',
    '٦٬٠٠٠',
    '۶۰۰۰',
    '੬੦੦੦',
    '６０００',
  ])('reads %j as 6000', text => {
    expect(parseFrequencyHz(text)).toBe(6000);
  });

  it.each([
    ['250', 250],
    ['16,000', 16_000],
    ['6.5k', 6500],
    ['6,125 kHz', 6125],
  ])('reads %j as %i', (text, expectedHz) => {
    expect(parseFrequencyHz(text)).toBe(expectedHz);
  });

  it.each(['', '249', '16001', '-6000', 'high', '6e3', '60,00,0', '6.5'])(
    'rejects %j',
    text => {
      expect(parseFrequencyHz(text)).toBeNull();
    },
  );
});
