/** Counts Unicode code points, which every JavaScript engine and both databases count alike. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

// A NUL or half of a surrogate pair: a keyboard or a paste can produce them, and PostgreSQL stores neither.
const UNSTORABLE = /[\u0000\uD800-\uDFFF]/gu;

/** Typed text as it is stored: without outer spaces or anything that is not a character. */
export function tidyText(typed: string): string {
  return typed.replace(UNSTORABLE, '').trim();
}
