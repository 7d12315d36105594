import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/common/dialog';
import { Button } from '@/components/ui/button';
import { useOperationCommand } from '@/hooks/operations/use-operation-command';
import { useServices } from '@/hooks/use-app';
import { hasUnfinishedEntry } from '@/models/operations/drafts';
import type { Operation } from '@/models/operations/operation';

import { DoubleTapBoundary } from '../double-tap-boundary';

interface LifecycleButtonsProps {
  operation: Operation;
}

/** "Beenden" keeps its position after the arrival, so that a second tap on "Eingetroffen" cannot hit it. */
export function LifecycleButtons({ operation }: LifecycleButtonsProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [isEndDialogOpen, setIsEndDialogOpen] = useState(false);
  const { id, arrivedAt } = operation;
  const recordArrival = useOperationCommand((operations) => operations.recordArrival(id));
  const endOperation = useOperationCommand(
    (operations) => operations.endOperation(id),
    () => {
      setIsEndDialogOpen(false);
      router.replace(`/operations/${id}/log`);
    },
  );

  const willDiscardEntry = useStore(useServices().operations.drafts.store, ({ drafts }) => hasUnfinishedEntry(drafts));
  const endMessages = [
    arrivedAt === null && t('operations.lifecycle.endWithoutArrival'),
    willDiscardEntry && t('operations.lifecycle.endWithUnfinishedEntry'),
    t('operations.lifecycle.endMessage'),
  ];

  return (
    <View
      className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 border-t border-line px-4 pt-2.5"
      style={{ paddingBottom: bottom + 10 }}
    >
      {arrivedAt === null ? (
        <Button
          size="large"
          icon={PixelRatio.getFontScale() > 1 ? undefined : Flag}
          label={t('operations.lifecycle.arrive')}
          onPress={recordArrival.run}
          className="grow px-2"
        />
      ) : (
        <DoubleTapBoundary className="grow">
          <Button
            size="large"
            variant="secondary"
            icon={ScrollText}
            label={t('operations.lifecycle.openLog')}
            onPress={() => router.push(`/operations/${id}/log`)}
            className="px-2"
          />
        </DoubleTapBoundary>
      )}
      <Button
        size="large"
        variant={arrivedAt === null ? 'secondary' : 'primary'}
        label={t('operations.lifecycle.endShort')}
        accessibilityLabel={t('operations.lifecycle.end')}
        onPress={() => setIsEndDialogOpen(true)}
        className="px-3"
      />
      <ConfirmDialog
        isOpen={isEndDialogOpen}
        isLoading={endOperation.isPending}
        title={t('operations.lifecycle.endTitle')}
        message={endMessages.filter(Boolean).join(' ')}
        confirmLabel={t('operations.lifecycle.end')}
        onConfirm={endOperation.run}
        onCancel={() => setIsEndDialogOpen(false)}
      />
    </View>
  );
}
