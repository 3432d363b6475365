const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Rename or delete' }];

/** Returns the `Touchable` props that call `openMenu` on a long press or its screen reader action. */
export function getLongPressMenuProps(openMenu: () => void) {
  return {
    onLongPress: openMenu,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: openMenu,
  };
}
