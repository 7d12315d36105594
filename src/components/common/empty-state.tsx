import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-inset">
        <Icon as={icon} size={28} color="muted" />
      </View>
      <Text variant="heading" role="heading" className="text-center">
        {title}
      </Text>
      <Text className="max-w-sm text-center text-muted">{message}</Text>
      {action ? <Button className="mt-3" {...action} /> : null}
    </View>
  );
}
