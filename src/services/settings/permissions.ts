import type { LocationAccess } from '@/api/operations/location-provider';
import type { ServiceContext } from '@/services/service-context';

type PermissionKind = 'location' | 'microphone' | 'camera' | 'liveDisplay';

export interface PermissionEntry {
  kind: PermissionKind;
  status: LocationAccess;
}

/** Reads each status without prompting. */
export async function listPermissions(context: ServiceContext): Promise<PermissionEntry[]> {
  return [
    { kind: 'location', status: await context.locationProvider.getAccess() },
    { kind: 'microphone', status: await context.audioRecorder.getPermission() },
    { kind: 'camera', status: await context.photoPicker.getCameraPermission() },
    { kind: 'liveDisplay', status: await context.liveDisplay.getPermission() },
  ];
}
