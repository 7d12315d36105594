import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

/** In landscape, a footer above the keyboard would leave no room for the focused field. */
const MIN_STICKY_FOOTER_FRAME_HEIGHT = 500;

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, width: '100%', maxWidth: 720, alignSelf: 'center' },
});

interface ScreenFrameProps {
  children: ReactNode;
}

/** The background of a screen, clear of the status bar and of notches at the sides. */
export function ScreenFrame({ children }: ScreenFrameProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-screen" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {children}
    </View>
  );
}

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** The main action, pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  /** Set to false for a FlashList or a map: `children` then fill the screen, without padding. */
  isScrollable?: boolean;
}

export function Screen({ children, footer, isScrollable = true, ...header }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isFooterSticky = useSafeAreaFrame().height >= MIN_STICKY_FOOTER_FRAME_HEIGHT;
  const [footerHeight, setFooterHeight] = useState(0);
  // On a tab's own screen, the tab bar covers the home bar.
  const bottomInset = header.isTabRoot ? 0 : insets.bottom;

  return (
    <ScreenFrame>
      <ScreenHeader {...header} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer && isFooterSticky ? footerHeight : 0) + 24}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View className="grow gap-5 px-4 pt-2" style={{ paddingBottom: (footer ? 0 : bottomInset) + 24 }}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView enabled={isFooterSticky} offset={{ opened: bottomInset }}>
          <View
            className="border-t border-line bg-screen px-4 pt-3"
            style={{ paddingBottom: bottomInset + 12 }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <View className="w-full max-w-[688px] gap-2 self-center">{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}
