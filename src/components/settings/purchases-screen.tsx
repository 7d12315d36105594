import Palette from 'lucide-react-native/icons/palette';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Product, Purchase } from '@/api/settings/dependencies';
import { Banner } from '@/components/common/banner';
import { EmptyState } from '@/components/common/empty-state';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useSupporterProduct } from '@/hooks/settings/use-settings';
import { useServices, useShowToast } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { SUPPORTER_COLORS } from '@/lib/theme/user-colors';

function SupporterOffer({ active, isPending, priceText }: Product) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { purchases } = useServices().settings;

  function reportRefusal(result: Purchase): void {
    if (!result.active && !result.isPending) {
      showToast({ message: t('settings.purchases.refused'), isError: true });
    }
  }

  const purchase = useCommand(purchases.purchaseSupporterProduct, { onSuccess: reportRefusal });
  const restoration = useCommand(purchases.restorePurchases, {
    onSuccess: (isRestored) =>
      showToast({ message: t(isRestored ? 'settings.purchases.restored' : 'settings.purchases.nothingToRestore') }),
  });

  return (
    <>
      {isPending ? <Banner tone="info" message={t('settings.purchases.pending')} /> : null}
      <Card className="gap-4">
        <View className="flex-row items-center gap-3">
          <Text variant="heading" className="flex-1">
            {t('settings.purchases.productTitle')}
          </Text>
          {active ? <Badge tone="success" label={t('settings.purchases.active')} /> : null}
        </View>
        <View className="flex-row gap-2">
          {Object.values(SUPPORTER_COLORS).map((color) => (
            <View key={color} className="h-10 flex-1 rounded-lg" style={{ backgroundColor: color }} />
          ))}
        </View>
        <Text className="text-muted">{t(active ? 'settings.purchases.thanks' : 'settings.purchases.description')}</Text>
        {active || isPending ? null : (
          <Button
            size="large"
            label={t('settings.purchases.buy', { price: priceText })}
            isLoading={purchase.isPending}
            onPress={purchase.run}
          />
        )}
      </Card>
      <Button
        variant="secondary"
        label={t('settings.purchases.restore')}
        isLoading={restoration.isPending}
        onPress={restoration.run}
      />
    </>
  );
}

export function PurchasesScreen() {
  const { t } = useTranslation();
  const product = useSupporterProduct();

  return (
    <Screen title={t('settings.titles.purchases')}>
      <QueryState query={product}>
        {(data) =>
          data ? (
            <SupporterOffer {...data} />
          ) : (
            <EmptyState
              icon={Palette}
              title={t('settings.purchases.unavailableTitle')}
              message={t('settings.purchases.unavailableMessage')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
