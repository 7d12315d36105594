import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useCommand } from '@/hooks/use-command';
import type { IsoDate } from '@/lib/berlin-time';
import { formatDate } from '@/lib/format';
import { EARLIEST_DATE, type Version } from '@/models/shifts/versions';

interface VersionHistoryProps<T extends Version> {
  versions: readonly T[];
  describeVersion(version: T): string;
  deleteVersion(validFrom: IsoDate): Promise<void>;
}

/** Lists dated versions, newest first, and lets the user delete one that was entered by mistake. */
export function VersionHistory<T extends Version>({
  versions,
  describeVersion,
  deleteVersion,
}: VersionHistoryProps<T>) {
  const { t } = useTranslation();
  const [dateToDelete, setDateToDelete] = useState<IsoDate | null>(null);
  const deleteCommand = useCommand(deleteVersion, { onSuccess: () => setDateToDelete(null) });

  return versions.length === 0 ? null : (
    <Section title={t('shifts.history.title')}>
      <ListGroup>
        {versions.toReversed().map((version) => {
          const isInitial = version.validFrom === EARLIEST_DATE;
          const date = formatDate(version.validFrom);
          const deleteButton = (
            <IconButton
              icon={Trash}
              color="muted"
              className="-mr-3"
              label={t('shifts.history.delete', { date })}
              onPress={() => setDateToDelete(version.validFrom)}
            />
          );
          return (
            <ListRow
              key={version.validFrom}
              title={isInitial ? t('shifts.history.initial') : t('shifts.history.from', { date })}
              subtitle={describeVersion(version)}
              trailing={isInitial ? null : deleteButton}
            />
          );
        })}
      </ListGroup>
      {dateToDelete ? (
        <ConfirmDialog
          isOpen
          isDestructive
          title={t('shifts.history.deleteTitle')}
          message={t('shifts.history.deleteMessage', { date: formatDate(dateToDelete) })}
          confirmLabel={t('common.actions.delete')}
          onConfirm={() => deleteCommand.run(dateToDelete)}
          onCancel={() => setDateToDelete(null)}
        />
      ) : null}
    </Section>
  );
}
