import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AudioClipPlayer } from '@/components/operations/audio-clip-player';
import { TextDiff } from '@/components/operations/text-diff';
import { Text } from '@/components/ui/text';
import { getBerlinTime } from '@/lib/berlin-time';
import type { DescriptionVersion, SubjectKind } from '@/models/operations/description';
import { buildRadioMessage } from '@/models/operations/radio-message';

interface VersionCardProps {
  kind: SubjectKind;
  version: DescriptionVersion;
  previous: DescriptionVersion | undefined;
}

export function VersionCard({ kind, version, previous }: VersionCardProps) {
  const { t } = useTranslation();
  const message = buildRadioMessage(kind, version);
  const previousMessage = previous ? buildRadioMessage(kind, previous) : null;
  return (
    <View className="gap-1.5 rounded-xl border border-line bg-screen p-3">
      <Text variant="caption" isTabular className="font-semibold">
        {t('operations.description.version', { number: version.number, time: getBerlinTime(version.savedAt) })}
      </Text>
      {message || previousMessage ? <TextDiff previous={previousMessage} current={message} /> : null}
      {version.audio ? <AudioClipPlayer clip={version.audio} /> : null}
    </View>
  );
}
