import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner, OfflineBanner } from '@/components/common/banner';
import { ConfirmDialog } from '@/components/common/dialog';
import type { OnlineSearch } from '@/hooks/addresses/use-online-search';
import { useDependencies, useServices } from '@/hooks/use-app';
import { isLocationAvailable } from '@/services/operations/position-service';

interface OnlineSearchNoticesProps {
  online: OnlineSearch;
}

function FailureBanner() {
  const { t } = useTranslation();
  const { platform } = useDependencies();
  const hasLocationAccess = useStore(useServices().operations.position.store, ({ access }) =>
    isLocationAvailable(access),
  );
  // Android's geocoder refuses every request without the location permission.
  return platform === 'android' && !hasLocationAccess ? (
    <Banner message={t('addresses.online.needsPermission')} />
  ) : (
    <OfflineBanner />
  );
}

/** The progress or failure of the online search, and the notice before its first use. */
export function OnlineSearchNotices({ online }: OnlineSearchNoticesProps) {
  const { t } = useTranslation();
  const { platform } = useDependencies();
  return (
    <>
      {online.status === 'searching' ? (
        <Banner tone="info" icon={Globe} message={t('addresses.online.searching')} />
      ) : null}
      {online.status === 'offline' ? <FailureBanner /> : null}
      <ConfirmDialog
        isOpen={online.isNoticeOpen}
        title={t('addresses.online.noticeTitle')}
        message={t(`addresses.online.notice.${platform}`)}
        confirmLabel={t('addresses.online.confirm')}
        onConfirm={online.acceptNotice}
        onCancel={online.closeNotice}
      />
    </>
  );
}
