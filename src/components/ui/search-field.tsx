import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon={X}
      label={t('common.actions.clearInput')}
      onPress={() => props.onChangeText('')}
      className="-my-px -mr-3"
    />
  );
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon as={Search} />}
      trailing={props.value ? clearButton : null}
      {...props}
    />
  );
}
