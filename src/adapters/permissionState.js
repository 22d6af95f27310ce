// Maps an Expo PermissionResponse to the permission state that all adapters report.

/** Returns 'granted', 'notRequested' (the system prompt can be shown) or 'denied' (it cannot). */
export function toPermissionState({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'notRequested' : 'denied';
}
