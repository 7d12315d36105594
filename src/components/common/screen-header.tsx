import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

import { navigateBack } from './navigate-back';

interface BackButtonProps {
  onPress?(): void;
}

export function BackButton({ onPress = navigateBack }: BackButtonProps) {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} label={t('common.actions.back')} onPress={onPress} />;
}

export interface ScreenHeaderProps {
  title: string;
  /** A tab's own screen: a large title and no back button. */
  isTabRoot?: boolean;
  /** The same header on a screen without the tab bar. */
  hasNoBackButton?: boolean;
  /** IconButtons at the right edge. */
  headerActions?: ReactNode;
  onBack?(): void;
}

export function ScreenHeader({
  title,
  isTabRoot,
  hasNoBackButton = isTabRoot,
  headerActions,
  onBack,
}: ScreenHeaderProps) {
  return (
    <View className={`min-h-14 flex-row items-center py-1 pr-1 ${hasNoBackButton ? 'pl-4' : 'pl-1'}`}>
      {hasNoBackButton ? null : <BackButton onPress={onBack} />}
      <Text variant={hasNoBackButton ? 'title' : 'heading'} role="heading" numberOfLines={2} className="flex-1 pr-2">
        {title}
      </Text>
      {headerActions}
    </View>
  );
}
