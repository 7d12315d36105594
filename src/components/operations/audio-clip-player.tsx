import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useAudioPlayback } from '@/hooks/operations/use-audio-playback';
import { formatStopwatch } from '@/lib/format';
import type { AudioClip } from '@/models/operations/description';

interface AudioClipPlayerProps {
  clip: AudioClip;
}

export function AudioClipPlayer({ clip }: AudioClipPlayerProps) {
  const { t } = useTranslation();
  const { isPlaying, positionMs, togglePlayback } = useAudioPlayback(clip.path);

  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        variant="inset"
        icon={isPlaying ? Square : Play}
        label={t(isPlaying ? 'operations.audio.stopPlayback' : 'operations.audio.play')}
        onPress={togglePlayback}
      />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="label" className={clip.wasInterrupted ? 'shrink text-warning' : 'shrink'}>
            {t(clip.wasInterrupted ? 'operations.audio.interrupted' : 'operations.audio.clip')}
          </Text>
          <Text variant="secondary" isTabular>
            {formatStopwatch(isPlaying ? positionMs : clip.durationMs)}
          </Text>
        </View>
        <ProgressBar
          label={t('operations.audio.progress')}
          fraction={Math.min(1, positionMs / (clip.durationMs || 1))}
        />
      </View>
    </View>
  );
}
