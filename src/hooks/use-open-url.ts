import { useTranslation } from 'react-i18next';

import { useDependencies, useShowToast } from './use-app';

/** Returns a function that opens a URL in another app, and shows an error when none handles it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const showToast = useShowToast();

  return (url) => {
    links.openUrl(url).catch(() => showToast({ message: t('common.errors.linkNotOpened'), isError: true }));
  };
}
