import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Report, ReportRow } from '@/models/archive/report';
import type { PdfField } from '@/models/documents/pdf/blocks';

function FieldRow({ label, value }: PdfField) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4 py-2.5">
      <Text variant="secondary">{label}</Text>
      <Text selectable isTabular variant="label" className="shrink">
        {value}
      </Text>
    </View>
  );
}

function TimelineRow({ date, time, title, text }: ReportRow) {
  return (
    <View className="gap-1 py-2.5">
      {date ? <Text variant="section">{date}</Text> : null}
      <View className="flex-row gap-3">
        <Text variant="secondary" isTabular className="min-w-16">
          {time}
        </Text>
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          {text ? (
            <Text selectable variant="secondary">
              {text}
            </Text>
          ) : null}
        </View>
      </View>
    </View>
  );
}

interface ReportPreviewProps {
  report: Report;
}

export function ReportPreview({ report: { fields, rows, notes } }: ReportPreviewProps) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('archive.report.facts')}>
        <ListGroup>
          {fields.map((field) => (
            <FieldRow key={field.label} {...field} />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('archive.log.timeline')}>
        <ListGroup>
          {rows.map((row, index) => (
            <TimelineRow key={index} {...row} />
          ))}
        </ListGroup>
      </Section>
      {notes ? (
        <Section title={t('archive.fields.notes')}>
          <Card>
            <Text selectable>{notes}</Text>
          </Card>
        </Section>
      ) : null}
    </>
  );
}
