/**
 * On a phone a touch stays with the view where it began. A browser clicks whatever is under the
 * finger on release, which after a long press is the scrim of the sheet that has just opened.
 */
export function suppressClickThrough(event: TouchEvent): void {
  const modal = document.querySelector('[aria-modal]');
  if (modal && event.cancelable && !event.composedPath().includes(modal)) event.preventDefault();
}
