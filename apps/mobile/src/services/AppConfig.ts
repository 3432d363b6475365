/** The build's configuration. On a phone it comes from `config.json`. */
export interface AppConfig {
  version: string;
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
}
