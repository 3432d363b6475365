/** Records a handled failure for developers. Users are told separately, in their own words. */
export function logFailure(operation: string, error: unknown): void {
  console.warn(`Failed to ${operation}:`, error);
}
