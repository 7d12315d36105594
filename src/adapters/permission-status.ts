import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/api/device';

/** Android reports an expired "only this time" grant as denied, although it would show the prompt again. */
export function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}
