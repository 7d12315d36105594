import { type Control, type FieldPathByValue, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeField } from '@/components/common/date-time-field';
import { FormTextField } from '@/components/common/form-text-field';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { TextFieldProps } from '@/components/ui/text-field';
import { SwitchRow } from '@/components/ui/toggle-rows';
import { fromBerlinTime, getBerlinDate } from '@/lib/berlin-time';
import { formatTime } from '@/lib/format';
import {
  APPROVALS,
  MAX_STATEMENT_FIELD_LENGTH,
  MAX_STATEMENT_TEXT_LENGTH,
  RELATIONSHIPS,
  type StatementContent,
} from '@/models/documents/statement';

export interface StatementSectionProps {
  control: Control<StatementContent>;
}

interface StatementFieldProps extends StatementSectionProps, Partial<TextFieldProps> {
  name: Exclude<FieldPathByValue<StatementContent, string>, 'approval'>;
}

function StatementField({ control, name, ...props }: StatementFieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`documents.statement.fields.${name}`)}
      maxLength={MAX_STATEMENT_FIELD_LENGTH}
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}

function AddressFields({ control }: StatementSectionProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'isServiceAddress' });
  return (
    <View>
      <StatementField
        control={control}
        name="address"
        label={t(`documents.statement.fields.${field.value ? 'serviceAddress' : 'address'}`)}
        placeholder={t('documents.statement.placeholders.address')}
      />
      <SwitchRow
        title={t('documents.statement.fields.isServiceAddress')}
        subtitle={t('documents.statement.serviceAddressHint')}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

function RelationshipFields({ control }: StatementSectionProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'relationship' });
  return (
    <>
      <Field label={t('documents.statement.fields.relationship')}>
        <ChipRow>
          {RELATIONSHIPS.map((relationship) => (
            <Chip
              key={relationship}
              label={t(`documents.statement.relationships.${relationship}`)}
              isSelected={field.value === relationship}
              onPress={() => field.onChange(field.value === relationship ? null : relationship)}
            />
          ))}
        </ChipRow>
      </Field>
      {field.value === 'related' ? (
        <StatementField
          control={control}
          name="relationshipDetail"
          placeholder={t('documents.statement.placeholders.relationshipDetail')}
        />
      ) : null}
    </>
  );
}

export function PersonSection({ control }: StatementSectionProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('documents.statement.sections.person')}>
      <Card className="gap-4">
        <StatementField control={control} name="lastName" autoCapitalize="words" />
        <StatementField control={control} name="firstNames" autoCapitalize="words" />
        <View className="flex-row gap-3">
          <StatementField control={control} name="birthName" autoCapitalize="words" className="flex-1" />
          <StatementField
            control={control}
            name="birthDate"
            inputMode="decimal"
            placeholder={t('documents.statement.placeholders.birthDate')}
            className="flex-1"
          />
        </View>
        <StatementField control={control} name="occupation" />
        <AddressFields control={control} />
        <RelationshipFields control={control} />
      </Card>
    </Section>
  );
}

function StartFields({ control }: StatementSectionProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'startedAt' });
  const date = getBerlinDate(field.value);
  const time = formatTime(field.value);
  const setStart = (newDate: string, newTime: string) =>
    field.onChange(new Date(fromBerlinTime(newDate, newTime)).toISOString());

  return (
    <View className="flex-row gap-3">
      <DateTimeField
        mode="date"
        label={t('documents.statement.fields.startDate')}
        value={date}
        className="grow"
        onChange={(value) => setStart(value, time)}
      />
      <DateTimeField
        mode="time"
        label={t('documents.statement.fields.startedAt')}
        value={time}
        className="grow"
        onChange={(value) => setStart(date, value)}
      />
    </View>
  );
}

export function InterviewSection({ control }: StatementSectionProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('documents.statement.sections.interview')}>
      <Card className="gap-4">
        <StatementField control={control} name="subject" />
        <StatementField control={control} name="location" />
        <StartFields control={control} />
        <StatementField
          control={control}
          name="interpreter"
          placeholder={t('documents.statement.placeholders.interpreter')}
        />
      </Card>
    </Section>
  );
}

export function TextSection({ control }: StatementSectionProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'approval' });
  const label = t('documents.statement.sections.approval');
  const options = APPROVALS.map((value) => ({ value, label: t(`documents.statement.approvalOptions.${value}`) }));

  return (
    <>
      <Section title={t('documents.statement.sections.text')}>
        <StatementField
          control={control}
          name="statementText"
          multiline
          autoCorrect
          minLineCount={9}
          maxLength={MAX_STATEMENT_TEXT_LENGTH}
          placeholder={t('documents.statement.placeholders.statementText')}
        />
      </Section>
      <Section title={label}>
        <SegmentedControl label={label} options={options} value={field.value} onChange={field.onChange} />
      </Section>
    </>
  );
}
