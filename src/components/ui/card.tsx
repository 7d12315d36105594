import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from './pressable';

const cardStyle = tva({ base: 'overflow-hidden rounded-xl border border-line bg-card p-4' });

interface CardProps {
  children: ReactNode;
  /** The colour of a status stripe along the left edge. */
  stripeColor?: string;
  onPress?(): void;
  accessibilityLabel?: string;
  className?: string;
}

export function Card({ children, stripeColor, onPress, accessibilityLabel, className }: CardProps) {
  const content = (
    <>
      {stripeColor ? (
        <View className="absolute top-0 bottom-0 left-0 w-1" style={{ backgroundColor: stripeColor }} />
      ) : null}
      {children}
    </>
  );
  return onPress ? (
    <Pressable aria-label={accessibilityLabel} onPress={() => onPress()} className={cardStyle({ class: className })}>
      {content}
    </Pressable>
  ) : (
    <View className={cardStyle({ class: className })}>{content}</View>
  );
}
