/** Returns whether `values` has the two samples that a line needs. Null marks a missing sample. */
export function canDrawLine(values: readonly (number | null)[]): boolean {
  return values.filter((value) => value !== null).length > 1;
}
