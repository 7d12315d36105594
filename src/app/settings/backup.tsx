import { BackupScreen } from '@/components/backup/backup-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function BackupRoute() {
  return <BackupScreen />;
}
