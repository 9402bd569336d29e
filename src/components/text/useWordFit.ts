import { type ReactNode, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { calculateSum } from '../../utils/math';

const LATIN_WORD = /[A-Za-zÀ-ɏḀ-ỿ’.,]+/g;
const NARROW_LETTER = /[fijlrtI’.,]/;
const WIDE_LETTER = /[mwœMW]/;
const CAPITAL_LETTER = /[A-ZÀ-Ý]/;
const MIN_SCALE = 0.5;

/** Approximates the advance widths of Nunito Sans Bold, rounding up. */
function estimateLetterWidthEm(letter: string): number {
  if (NARROW_LETTER.test(letter)) {
    return 0.35;
  }
  if (WIDE_LETTER.test(letter)) {
    return 0.92;
  }
  return CAPITAL_LETTER.test(letter) ? 0.74 : 0.58;
}

function estimateLongestWordEm(text: string): number {
  const words = text.match(LATIN_WORD) ?? [];
  return Math.max(
    0,
    ...words.map(word => calculateSum([...word].map(estimateLetterWidthEm))),
  );
}

/**
 * Returns the factor that makes the longest word of wrapped `text` fit its line,
 * because both platforms would otherwise break the word at an arbitrary letter.
 */
export function useWordFit(
  text: ReactNode,
  fontSize: number,
  lineHeight: number,
) {
  const [fit, setFit] = useState({ text, fontSize, scale: 1 });
  const scale = fit.text === text && fit.fontSize === fontSize ? fit.scale : 1;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const isWrapped = layout.height > 1.5 * lineHeight;
    // Scaled text is measured no more, since its narrower lines would shrink it again.
    if (typeof text !== 'string' || !isWrapped || scale < 1) {
      return;
    }
    const fittingScale =
      layout.width / (estimateLongestWordEm(text) * fontSize);
    if (fittingScale < 1) {
      setFit({ text, fontSize, scale: Math.max(fittingScale, MIN_SCALE) });
    }
  }

  return { scale, handleLayout };
}
