import { Fragment } from 'react';
import { View } from 'react-native';

import { AudioClipPlayer } from '@/components/operations/audio-clip-player';
import { TextDiff } from '@/components/operations/text-diff';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatDateWithWeekday } from '@/lib/format';
import { statusColors } from '@/lib/theme/colors';
import type { TimelineEntry, TimelineKind } from '@/models/archive/timeline';

const DOT_COLORS: Record<TimelineKind, string> = {
  offence: statusColors.incident,
  start: statusColors.enRoute,
  arrival: statusColors.onScene,
  end: statusColors.closed,
  vehicle: statusColors.closed,
  description: statusColors.searchArea,
  map: statusColors.staging,
  search: statusColors.searchArea,
  event: statusColors.incident,
  system: statusColors.closed,
  addendum: statusColors.enRoute,
};

function EntryText({ text, previousText }: TimelineEntry) {
  if (previousText !== undefined) return <TextDiff previous={previousText} current={text} variant="secondary" />;
  return text ? <Text variant="secondary">{text}</Text> : null;
}

function TimelineRow({ entry, isLast }: { entry: TimelineEntry; isLast: boolean }) {
  return (
    <View role="listitem" className="flex-row gap-2.5">
      <View className="min-w-16 pt-0.5">
        <Text variant="secondary" isTabular>
          {entry.time}
        </Text>
        {entry.timeZone ? <Text variant="caption">{entry.timeZone}</Text> : null}
      </View>
      <View className="items-center pt-[7px]">
        <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: DOT_COLORS[entry.kind] }} />
        {isLast ? null : <View className="mt-[7px] w-0.5 flex-1 bg-line" />}
      </View>
      <View className={isLast ? 'flex-1' : 'flex-1 pb-4'}>
        <Text variant="strong">{entry.title}</Text>
        <EntryText {...entry} />
        {entry.audio ? (
          <View className="pt-2">
            <AudioClipPlayer clip={entry.audio} />
          </View>
        ) : null}
      </View>
    </View>
  );
}

interface TimelineProps {
  entries: TimelineEntry[];
}

export function Timeline({ entries }: TimelineProps) {
  return (
    <Card>
      <View role="list">
        {entries.map((entry, index) => (
          <Fragment key={`${index} ${entry.at}`}>
            {entry.newDate ? (
              <Text role="listitem" variant="label" isTabular className="pb-3 font-semibold">
                {formatDateWithWeekday(entry.newDate)}
              </Text>
            ) : null}
            <TimelineRow entry={entry} isLast={index === entries.length - 1} />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}
