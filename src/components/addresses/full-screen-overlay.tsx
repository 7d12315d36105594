import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Overlay } from '@/components/common/overlay';
import { ScreenFrame } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';

interface FullScreenOverlayProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Covers the current screen without leaving it, so that a form below keeps its input. */
export function FullScreenOverlay({ title, onClose, children }: FullScreenOverlayProps) {
  return (
    <Overlay title={title} onClose={onClose}>
      <View role="dialog" aria-modal aria-label={title} className="absolute top-0 right-0 bottom-0 left-0">
        <StatusBar style="auto" />
        <ScreenFrame>
          <ScreenHeader title={title} onBack={onClose} />
          {children}
        </ScreenFrame>
      </View>
    </Overlay>
  );
}
