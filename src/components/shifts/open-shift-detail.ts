import { router } from 'expo-router';

export function openShiftDetail(id: string): void {
  router.push({ pathname: '/shifts/[id]', params: { id } });
}
