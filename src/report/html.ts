/** Markup that is safe to insert unescaped. */
export interface Html {
  readonly markup: string;
}

export type HtmlValue = string | number | Html | null | HtmlValue[];

/** A template tag that escapes every string, joins arrays and omits null. */
export function html(
  literals: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  const parts = literals.map(
    (literal, index) => literal + serializeValue(values[index] ?? null),
  );
  return { markup: parts.join('') };
}

function serializeValue(value: HtmlValue): string {
  if (value === null) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return typeof value === 'object' ? value.markup : escapeText(String(value));
}

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}
