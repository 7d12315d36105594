import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { Pressable as NativePressable, type PressableProps } from 'react-native';

const pressableStyle = tva({
  base: 'active:opacity-60',
  variants: { isDisabled: { true: 'opacity-40' } },
});

/** A button without a style of its own, which dims while pressed or disabled. */
export function Pressable({ className, disabled, ...props }: PressableProps) {
  return (
    <NativePressable
      role="button"
      disabled={disabled}
      className={pressableStyle({ isDisabled: Boolean(disabled), class: className })}
      {...props}
    />
  );
}
