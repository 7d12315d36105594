import { router } from 'expo-router';

export function openShiftDetail(id: string): void {
  router.navigate({ pathname: '/shifts/[id]', params: { id } });
}
