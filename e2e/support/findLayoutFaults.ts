/** Runs in the page, so it can use nothing from outside its own body. */
export function findLayoutFaults(): string[] {
  const MIN_SCROLL_HEIGHT_RATIO = 0.4;
  const TOLERANCE_PX = 2;
  /** The padding at the end of scrolling content. */
  const END_PADDING_PX = 24;
  const WORD = /[\p{Script=Latin}\p{Script=Arabic}]{2,}/gu;
  const faults: string[] = [];

  function reportFault(description: string, node: Node) {
    faults.push(`${description}: "${node.textContent?.slice(0, 40)}"`);
  }

  function checkScrollArea(element: Element) {
    const { clientHeight, scrollHeight } = element;
    if (
      getComputedStyle(element).overflowY === 'auto' &&
      scrollHeight > clientHeight + END_PADDING_PX &&
      clientHeight + TOLERANCE_PX < MIN_SCROLL_HEIGHT_RATIO * window.innerHeight
    ) {
      reportFault(`Scroll area of ${clientHeight} px`, element);
    }
  }

  /** Returns the boxes that must contain the text of `element`: its cards and the screen. */
  function listContainerRects(element: Element | null): DOMRect[] {
    if (!element) {
      return [];
    }
    const { backgroundColor, overflowX, textOverflow } =
      getComputedStyle(element);
    // A horizontal list and an ellipsis hide text on purpose.
    if (overflowX === 'auto' || textOverflow === 'ellipsis') {
      return [];
    }
    const isContainer =
      overflowX === 'hidden' || backgroundColor !== 'rgba(0, 0, 0, 0)';
    return [
      ...(isContainer ? [element.getBoundingClientRect()] : []),
      ...listContainerRects(element.parentElement),
    ];
  }

  function listTextRects(node: Node, match: RegExpExecArray): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, match.index);
    range.setEnd(node, match.index + match[0].length);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function checkText(node: Node) {
    const text = node.textContent ?? '';
    const containerRects = listContainerRects(node.parentElement);
    const isOverflowing = [...text.matchAll(/\S+/g)]
      .flatMap(match => listTextRects(node, match))
      .some(({ left, right }) =>
        containerRects.some(
          box =>
            left < box.left - TOLERANCE_PX || right > box.right + TOLERANCE_PX,
        ),
      );
    if (isOverflowing) {
      reportFault('Sideways overflow', node);
    }
    for (const match of text.matchAll(WORD)) {
      if (
        new Set(listTextRects(node, match).map(({ top }) => Math.round(top)))
          .size > 1
      ) {
        reportFault(`Line break inside "${match[0]}"`, node);
      }
    }
  }

  for (const element of document.querySelectorAll('#root *:not(textarea)')) {
    // The screens under the top one are hidden from screen readers.
    const isOnCoveredScreen =
      (element.closest('[aria-hidden=true]')?.clientHeight ?? 0) >
      window.innerHeight / 2;
    if (element.checkVisibility() && !isOnCoveredScreen) {
      checkScrollArea(element);
      [...element.childNodes]
        .filter(({ nodeType }) => nodeType === Node.TEXT_NODE)
        .forEach(checkText);
    }
  }
  return faults;
}
