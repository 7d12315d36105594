import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { usePackTask } from '@/hooks/regions/use-packs';
import { formatByteCount } from '@/lib/format';

interface PackTaskViewProps {
  taskKey: string;
  name: string;
  /** The size of the download. */
  sizeBytes?: number;
  /** The action that starts the task, shown while none runs. */
  children?: ReactNode;
}

/** Shows the progress or the failure of a download, import or verification. */
export function PackTaskView({ taskKey, name, sizeBytes = 0, children }: PackTaskViewProps) {
  const { t } = useTranslation();
  const task = usePackTask(taskKey);
  if (!task || task.phase === 'failed') {
    return (
      <>
        {task ? <Banner tone="error" message={task.message} /> : null}
        {children}
      </>
    );
  }

  const received = formatByteCount((sizeBytes * task.percent) / 100);
  const status =
    task.phase === 'verifying'
      ? t('regions.packs.verifying')
      : t('regions.packs.downloading', { received, total: formatByteCount(sizeBytes) });
  return (
    <View className="gap-2">
      <View className="flex-row justify-between gap-3">
        <Text variant="secondary" isTabular className="shrink">
          {status}
        </Text>
        <Text variant="label" isTabular>
          {t('regions.packs.percent', { value: task.percent })}
        </Text>
      </View>
      <ProgressBar label={name} fraction={task.percent / 100} />
      {task.cancel ? (
        <Button
          variant="secondary"
          className="mt-1"
          label={t('common.actions.cancel')}
          accessibilityLabel={t('regions.packs.cancelNamed', { name })}
          onPress={task.cancel}
        />
      ) : null}
    </View>
  );
}
