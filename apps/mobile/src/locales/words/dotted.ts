/** Joins the parts that are there, as in "9:30 · Room 12". */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
