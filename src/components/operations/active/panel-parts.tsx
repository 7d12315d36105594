import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Divider } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { useBackButton } from '@/hooks/use-back-button';
import { getBerlinTime } from '@/lib/berlin-time';

import { DoubleTapBoundary } from '../double-tap-boundary';
import { useOperationView } from './view-state';

/** Keeps a focused field above the keyboard and the description's row of buttons. */
const FIELD_CLEARANCE = 80;

const styles = StyleSheet.create({ fill: { flex: 1 } });

interface PanelScrollViewProps {
  children: ReactNode;
}

export function PanelScrollView({ children }: PanelScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
    >
      <DoubleTapBoundary className="gap-2 px-4 pt-2 pb-3">{children}</DoubleTapBoundary>
    </KeyboardAwareScrollView>
  );
}

/** Makes the panel grow when typing begins, so that the keyboard leaves room for the field. */
export function PanelTextField(props: TextFieldProps) {
  const { expandPanel } = useOperationView();
  return <TextField {...props} onFocus={expandPanel} />;
}

interface SubviewHeaderProps {
  title: string;
  subtitle?: string;
  backLabel: string;
  onBack(): void;
  trailing?: ReactNode;
}

/** The first row of a view inside a tab. Android's back button leaves that view, not the screen. */
export function SubviewHeader({ title, subtitle, backLabel, onBack, trailing }: SubviewHeaderProps) {
  useBackButton(onBack);
  return (
    <View className="-mt-1 -mb-1 -ml-3 flex-row items-center">
      <IconButton icon={ChevronLeft} label={backLabel} onPress={onBack} />
      <View className="flex-1 pr-2">
        <Text variant="strong" role="heading" isTabular>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" isTabular>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

interface PanelListProps {
  children: ReactNode;
}

/** Rows with dividers, without the card of a ListGroup: the panel is the card. */
export function PanelList({ children }: PanelListProps) {
  return (
    <View className="-mt-2">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key}>
            {index > 0 ? <Divider /> : null}
            {row}
          </View>
        ))}
    </View>
  );
}

interface PanelHintProps {
  icon: IconComponent;
  message: string;
}

/** The empty state of a tab, which has too little height for an EmptyState. */
export function PanelHint({ icon, message }: PanelHintProps) {
  return (
    <View className="items-center gap-2 px-4 py-2">
      <Icon as={icon} size={28} color="muted" />
      <Text variant="secondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}

interface TimedRowProps {
  time: string;
  text: string;
}

export function TimedRow({ time, text }: TimedRowProps) {
  return (
    <View className="flex-row items-baseline gap-3">
      <Text variant="secondary" isTabular>
        {getBerlinTime(time)}
      </Text>
      <Text className="flex-1">{text}</Text>
    </View>
  );
}
