/** Joins the parts of a subtitle with middle dots, leaving out those that are unknown or empty. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
