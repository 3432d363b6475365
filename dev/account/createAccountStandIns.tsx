export function createAccountStandIns(_apiUrl: string) {
  return { services: {}, panel: null };
}
