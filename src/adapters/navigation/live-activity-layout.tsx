import { HStack, Image, type ImageProps, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type { LiveContent } from '@/models/navigation/guidance/live-content';

export interface LiveActivityProps extends LiveContent {
  systemImage: NonNullable<ImageProps['systemName']>;
  colors: { background: string; text: string; mutedText: string; symbol: string };
}

/**
 * The "widget" directive turns this function into a string that the widget extension evaluates. It can use only its
 * arguments and the imports from @expo/ui, which are globals there; spread syntax would need Babel's helpers.
 */
export function renderLiveActivity(props: LiveActivityProps, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  const colors = props.colors;
  const isStale = environment.isStale === true;
  const textColor = isStale ? colors.mutedText : colors.text;
  const footer = isStale ? props.staleText : props.footer;

  const renderSymbol = (size: number) => (
    <Image systemName={props.systemImage} size={size} color={isStale ? colors.mutedText : colors.symbol} />
  );
  const renderLine = (text: string, size: number, weight: 'regular' | 'semibold' | 'bold', color: string) =>
    text === '' ? null : (
      <Text modifiers={[font({ size, weight }), foregroundStyle(color), lineLimit(1), minimumScaleFactor(0.7)]}>
        {text}
      </Text>
    );
  const renderSummary = (scale: number, inset: number) => (
    <HStack spacing={14 * scale} modifiers={[padding({ all: inset }), activityBackgroundTint(colors.background)]}>
      {renderSymbol(36 * scale)}
      <VStack alignment="leading" spacing={2}>
        {renderLine(props.title, 22 * scale, 'bold', textColor)}
        {renderLine(props.subtitle, 18 * scale, 'semibold', textColor)}
        {renderLine(footer, 15 * scale, 'regular', colors.mutedText)}
      </VStack>
      <Spacer />
    </HStack>
  );

  return {
    banner: renderSummary(1, 16),
    bannerSmall: renderSummary(0.7, 8),
    compactLeading: renderSymbol(16),
    compactTrailing: renderLine(isStale ? '' : props.compactText, 14, 'semibold', textColor),
    minimal: renderSymbol(16),
    expandedBottom: renderSummary(0.9, 4),
  };
}
