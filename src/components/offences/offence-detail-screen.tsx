import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Star from 'lucide-react-native/icons/star';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotFoundState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list';
import { Pressable } from '@/components/ui/pressable';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { SIGN_NAMES } from '@/data/offences/sign-names';
import { useIsFavourite } from '@/hooks/offences/use-offences';
import { useDependencies, useServices, useShowToast } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { useThemeColors } from '@/hooks/use-theme-colors';
import type { Offence } from '@/models/offences/offence';

import { EditionNote } from './edition-note';
import { OffenceSummaryCard } from './offence-summary-card';
import { formatOffenceSummary } from './offence-text';
import { TrafficSign } from './signs/traffic-sign';
import { VariantSwitcher } from './variant-switcher';

interface OffenceProps {
  offence: Offence;
}

function FavouriteButton({ offence }: OffenceProps) {
  const { t } = useTranslation();
  const { offences } = useServices();
  const { haptics } = useDependencies();
  const colors = useThemeColors();
  const isFavourite = useIsFavourite(offence.code);

  function handlePress(): void {
    haptics.playFeedback('selection');
    offences.toggleFavourite(offence.code);
  }

  return (
    <Pressable
      aria-label={t(isFavourite ? 'offences.detail.removeFavourite' : 'offences.detail.addFavourite')}
      onPress={handlePress}
      className="h-12 w-12 items-center justify-center"
    >
      <Star
        size={22}
        color={isFavourite ? colors.accent : colors.foreground}
        fill={isFavourite ? colors.accent : 'none'}
        aria-hidden
      />
    </Pressable>
  );
}

function CopyButton({ offence }: OffenceProps) {
  const { t } = useTranslation();
  const { clipboard } = useDependencies();
  const showToast = useShowToast();
  const copyText = useCommand((text: string) => clipboard.copyText(text), {
    onSuccess: () => showToast({ message: t('offences.detail.copied') }),
  });
  return (
    <IconButton
      icon={Copy}
      label={t('offences.detail.copy')}
      onPress={() => copyText.run(formatOffenceSummary(offence))}
    />
  );
}

function SignSection({ offence }: OffenceProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('offences.detail.signs')}>
      <ListGroup>
        {offence.signIds.map((signId) => (
          <View key={signId} className="flex-row items-center gap-3 py-2.5">
            <TrafficSign signId={signId} size={44} />
            <View className="flex-1">
              <Text className="font-medium">{SIGN_NAMES[signId]}</Text>
              <Text variant="secondary">{t('offences.row.signs', { numbers: signId })}</Text>
            </View>
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}

interface OffenceDetailScreenProps {
  code: string;
}

export function OffenceDetailScreen({ code }: OffenceDetailScreenProps) {
  const { t } = useTranslation();
  const { offences } = useServices();
  const offence = offences.getCatalogue().offencesByCode.get(code);

  useEffect(() => {
    if (offence) {
      offences.recordViewedOffence(offence);
    }
  }, [offences, offence]);

  if (offence === undefined) {
    return (
      <Screen title={t('offences.detail.unknownTitle')}>
        <NotFoundState />
      </Screen>
    );
  }
  const headerActions = (
    <>
      <CopyButton offence={offence} />
      <FavouriteButton offence={offence} />
    </>
  );
  return (
    <Screen title={t('offences.detail.title', { code })} headerActions={headerActions}>
      <OffenceSummaryCard offence={offence} />
      {offence.group.offences.length > 1 ? (
        <VariantSwitcher offence={offence} onSelect={(variant) => router.setParams({ code: variant.code })} />
      ) : null}
      {offence.signIds.length > 0 ? <SignSection offence={offence} /> : null}
      <EditionNote />
    </Screen>
  );
}
