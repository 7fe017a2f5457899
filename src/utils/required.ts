/** For a value that must be there by now. Its absence is a fault in the app. */
export function required<T>(value: T | null | undefined, what: string): T {
  if (value === null || value === undefined) {
    throw new Error(`There is no ${what}.`);
  }
  return value;
}
