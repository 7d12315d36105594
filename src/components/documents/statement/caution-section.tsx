import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { CheckboxRow } from '@/components/ui/toggle-rows';
import { useDependencies } from '@/hooks/use-app';
import { formatDateTime } from '@/lib/format';
import { CAUTION_TOPICS } from '@/models/documents/statement-blocks';

import type { StatementSectionProps } from './statement-fields';

/** Shows the wording to read out until the officer confirms the caution. */
export function CautionSection({ control }: StatementSectionProps) {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { field } = useController({ control, name: 'cautionedAt' });

  return (
    <Section title={t('documents.statement.sections.caution')}>
      <ListGroup>
        {field.value ? null : (
          <View className="gap-3 py-4">
            {CAUTION_TOPICS.map((topic) => (
              <Text key={topic} variant="secondary" className="text-foreground">
                {t(`documents.statement.caution.topics.${topic}`)}
              </Text>
            ))}
          </View>
        )}
        <CheckboxRow
          title={t('documents.statement.caution.confirm')}
          subtitle={field.value ? formatDateTime(field.value) : t('documents.statement.caution.confirmHint')}
          value={field.value !== null}
          onChange={(isGiven) => field.onChange(isGiven ? clock.getNow().toISOString() : null)}
        />
      </ListGroup>
    </Section>
  );
}
