export type PermissionName = 'microphone' | 'mediaLibrary';

export interface Permissions {
  /**
   * Prompts if the system allows, and resolves with whether `name` is granted. Call it on every
   * press and do not store the answer: a dismissed prompt can look like a permanent refusal.
   */
  requestPermission(name: PermissionName): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}
