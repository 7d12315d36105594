import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useThemeColors } from '@/hooks/use-theme-colors';

import type { DialogProps } from './dialog';
import { Overlay, Scrim } from './overlay';

const MAX_HEIGHT_FRACTION = 0.85;

function SheetHandle() {
  return <View className="mt-2 h-1 w-10 self-center rounded-full bg-line-strong" />;
}

/** A modal bottom sheet as high as its content. Text inputs belong in a Dialog or on a screen. */
export function Sheet({ isOpen, title, onClose, children }: DialogProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  return isOpen ? (
    <Overlay title={title} onClose={onClose}>
      <Scrim onPress={onClose} />
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={{ backgroundColor: colors.card, borderTopLeftRadius: 24, borderTopRightRadius: 24 }}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            className="gap-3"
            style={{
              paddingBottom: insets.bottom + 16,
              paddingLeft: insets.left + 16,
              paddingRight: insets.right + 16,
            }}
          >
            <View className="-mr-3 -mb-2 flex-row items-center">
              <Text variant="heading" role="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} label={t('common.actions.close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  ) : null;
}
