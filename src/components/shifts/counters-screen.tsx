import Plus from 'lucide-react-native/icons/plus';
import Tally from 'lucide-react-native/icons/tally-5';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { PromptDialog } from '@/components/common/prompt-dialog';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useCounterNames } from '@/hooks/shifts/use-shift-queries';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { findCounterNameError, MAX_NAME_LENGTH } from '@/models/shifts/forms';

export function CountersScreen() {
  const { t } = useTranslation();
  const { shifts } = useServices();
  const query = useCounterNames();
  const [isAdding, setIsAdding] = useState(false);
  const addCommand = useCommand(shifts.addCounter, { onSuccess: () => setIsAdding(false) });
  const removeCommand = useCommand(shifts.removeCounter);
  const guardRemoval = useDoubleTapGuard();

  return (
    <Screen
      title={t('shifts.counters.title')}
      footer={<Button size="large" icon={Plus} label={t('shifts.counters.add')} onPress={() => setIsAdding(true)} />}
    >
      <QueryState query={query}>
        {(names) =>
          names.length === 0 ? (
            <EmptyState
              icon={Tally}
              title={t('shifts.counters.emptyTitle')}
              message={t('shifts.counters.emptyMessage')}
            />
          ) : (
            <>
              <ListGroup>
                {names.map((name) => (
                  <ListRow
                    key={name}
                    title={name}
                    trailing={
                      <IconButton
                        icon={Trash}
                        color="muted"
                        className="-mr-3"
                        label={t('shifts.counters.remove', { name })}
                        onPress={() => guardRemoval(() => removeCommand.run(name))}
                      />
                    }
                  />
                ))}
              </ListGroup>
              <Text variant="secondary">{t('shifts.counters.removeHint')}</Text>
            </>
          )
        }
      </QueryState>
      <PromptDialog
        isOpen={isAdding}
        title={t('shifts.counters.add')}
        field={{ label: t('shifts.fields.name'), maxLength: MAX_NAME_LENGTH }}
        confirmLabel={t('common.actions.add')}
        findError={(name) => findCounterNameError(name, query.data ?? [])}
        onSubmit={addCommand.run}
        onCancel={() => setIsAdding(false)}
      />
    </Screen>
  );
}
