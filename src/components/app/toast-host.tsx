import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useToastStore } from '@/hooks/use-app';

const TOAST_DURATION_MS = 6000;
/** Keeps the toast above a main action that stands on the tab bar, so that a tap meant for it cannot hit "undo". */
const BOTTOM_OFFSET = 148;

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 16, right: 16, zIndex: 10_000, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
});

export function ToastHost() {
  const store = useToastStore();
  const toast = useStore(store, (state) => state.toast);
  const hideToast = useStore(store, (state) => state.hideToast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  function handleAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  return toast ? (
    <KeyboardStickyView style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View
        role={toast.isError ? 'alert' : 'status'}
        style={styles.passThrough}
        className={`min-h-12 w-full max-w-lg flex-row items-center self-center rounded-xl border px-4 shadow-lg ${toast.isError ? 'border-error bg-error-soft' : 'border-primary bg-primary'}`}
      >
        <View style={styles.inert} className="flex-1 flex-row items-center gap-3 py-3">
          {toast.isError ? <Icon as={CircleAlert} color="onErrorSoft" /> : null}
          <Text variant="label" className={`flex-1 ${toast.isError ? 'text-on-error-soft' : 'text-on-primary'}`}>
            {toast.message}
          </Text>
        </View>
        {toast.action ? (
          <Pressable onPress={handleAction} className="min-h-12 justify-center pl-4">
            <Text
              variant="label"
              className={`font-bold underline ${toast.isError ? 'text-on-error-soft' : 'text-on-primary'}`}
            >
              {toast.action.label}
            </Text>
          </Pressable>
        ) : null}
      </View>
    </KeyboardStickyView>
  ) : null;
}
