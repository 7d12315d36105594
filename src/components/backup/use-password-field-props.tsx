import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import type { TextFieldProps } from '@/components/ui/text-field';

/** Returns the props that make a text field a password field with a button that reveals it. */
export function usePasswordFieldProps(): Partial<TextFieldProps> {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={isRevealed ? EyeOff : Eye}
        label={t(isRevealed ? 'settings.backup.hidePassword' : 'settings.backup.showPassword')}
        color="muted"
        onPress={() => setIsRevealed(!isRevealed)}
        className="-my-px -mr-3"
      />
    ),
  };
}
