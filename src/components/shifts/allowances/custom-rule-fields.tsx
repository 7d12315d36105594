import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { createHamburgRuleForms, createRuleForm } from '@/models/shifts/allowances/scheme-forms';
import { MAX_RULE_COUNT } from '@/models/shifts/forms';

import { FormSwitchRow } from '../parts/form-switch-row';
import type { ScheduleFieldsProps } from './rate-fields';
import { RuleCard } from './rule-card';

export function CustomRuleFields({ control }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'scheme.rules' });
  const { errors } = useFormState({ control });
  const guardRemoval = useDoubleTapGuard();

  return (
    <Section title={t('shifts.rules.title')}>
      {fields.map(({ id }, index) => (
        <RuleCard key={id} control={control} index={index} onRemove={() => guardRemoval(() => remove(index))} />
      ))}
      {fields.length === 0 && errors.scheme ? <Banner tone="error" message={t('shifts.errors.rulesMissing')} /> : null}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('shifts.rules.add')}
        isDisabled={fields.length >= MAX_RULE_COUNT}
        onPress={() => append(createRuleForm())}
      />
      {fields.length === 0 ? (
        <>
          <Button
            variant="secondary"
            label={t('shifts.rules.useTemplate')}
            onPress={() => append(createHamburgRuleForms(), { shouldFocus: false })}
          />
          <Text variant="secondary">{t('shifts.rules.templateHint')}</Text>
        </>
      ) : (
        <ListGroup>
          <FormSwitchRow
            control={control}
            name="scheme.isCumulative"
            title={t('shifts.rules.isCumulative')}
            subtitle={t('shifts.rules.isCumulativeHint')}
          />
        </ListGroup>
      )}
    </Section>
  );
}
