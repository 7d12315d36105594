import { tva, type VariantProps } from '@gluestack-ui/utils/nativewind-utils';

import type { ColorToken } from '@/lib/theme/colors';

import { Icon, type IconComponent } from './icon';
import { Pressable } from './pressable';

const iconButtonStyle = tva({
  base: 'h-12 w-12 items-center justify-center rounded-full',
  variants: {
    variant: { plain: '', inset: 'bg-inset', floating: 'border border-line bg-card shadow-md' },
  },
});

interface IconButtonProps extends Pick<VariantProps<typeof iconButtonStyle>, 'variant'> {
  icon: IconComponent;
  label: string;
  onPress(): void;
  color?: ColorToken;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({ icon, label, onPress, variant, color, isDisabled, className }: IconButtonProps) {
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={iconButtonStyle({ variant, class: className })}
    >
      <Icon as={icon} size={22} color={color} />
    </Pressable>
  );
}
