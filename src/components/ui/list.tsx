import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme/colors';

import { Card } from './card';
import { Icon, type IconComponent } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

export function Divider() {
  return <View className="h-px bg-line" />;
}

interface ListGroupProps {
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: ListGroupProps) {
  return (
    <Card className="px-4 py-0">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 ? <Divider /> : null}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface IconTileProps {
  icon: IconComponent;
  color?: ColorToken;
}

export function IconTile({ icon, color }: IconTileProps) {
  return (
    <View className="h-9 w-9 items-center justify-center rounded-lg bg-inset">
      <Icon as={icon} color={color} />
    </View>
  );
}

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Short text at the right edge, such as a distance or time. */
  value?: string;
  /** Replaces the chevron. A control here needs a row without `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  accessibilityLabel?: string;
}

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-2.5';

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, value, trailing, onPress, hasChevron = Boolean(onPress), isDestructive } = props;
  const content = (
    <>
      {icon ? <IconTile icon={icon} color={isDestructive ? 'error' : 'foreground'} /> : null}
      <View className="flex-1">
        <Text variant="strong" className={isDestructive ? 'text-error' : undefined}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text variant="secondary" isTabular className="max-w-[45%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing ?? (hasChevron ? <Icon as={ChevronRight} size={18} color="muted" /> : null)}
    </>
  );
  return onPress ? (
    <Pressable aria-label={props.accessibilityLabel} onPress={() => onPress()} className={ROW_CLASS_NAME}>
      {content}
    </Pressable>
  ) : (
    <View className={ROW_CLASS_NAME}>{content}</View>
  );
}
