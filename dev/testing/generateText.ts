import fc from 'fast-check';

const SAMPLE_TEXTS = [
  'Ringing at night',
  '¿Pitido por la mañana?',
  'Acouphène à l’œuvre',
  'ਕੰਨਾਂ ਵਿੱਚ ਘੰਟੀ',
  'طنينٌ في الأذن ٦٠٠٠',
  'کانوں میں گھنٹیاں',
  '夜间耳鸣',
  '耳鳴りがひどい',
  'Ù tai về đêm'.normalize('NFD'),
  '😴👩🏽‍⚕️🇯🇵',
  '"\\\n\r\t\0\u2028\u202E\uFEFF\uD83D',
];
const character = fc.oneof(
  ...SAMPLE_TEXTS.map(sample => fc.constantFrom(...sample)),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);

/** Generates text in every supported script, with control characters and lone surrogates. */
export function generateText(minLength: number, maxLength: number) {
  return fc.string({ unit: character, minLength, maxLength, size: 'max' });
}
