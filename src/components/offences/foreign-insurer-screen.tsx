import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Screen } from '@/components/common/screen';
import { Badge, type BadgeTone } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list';
import { Pressable } from '@/components/ui/pressable';
import { SearchField } from '@/components/ui/search-field';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import {
  CENTRAL_HOTLINE_LINK,
  CENTRAL_HOTLINE_NUMBER,
  COUNCIL_OF_BUREAUX_LINK,
  GREEN_CARD_BUREAU_LINK,
  INSURER_COUNTRIES,
} from '@/data/offences/insurers';
import { useOpenUrl } from '@/hooks/use-open-url';
import { findInsurerCountries, type InsurerLink } from '@/models/offences/insurers';

const KIND_TONES: Record<InsurerLink['kind'], BadgeTone> = {
  lookupForm: 'success',
  vehicleRegister: 'accent',
  homePage: 'neutral',
};

interface LinkRowProps {
  link: InsurerLink;
  title: string;
  subtitle: string;
  /** Left out for an international organisation. */
  plateCode?: string;
}

function LinkRow({ link, title, subtitle, plateCode }: LinkRowProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Pressable role="link" onPress={() => openUrl(link.url)} className="min-h-14 flex-row items-center gap-3 py-3">
      <View className="min-h-10 min-w-10 items-center justify-center rounded-lg bg-inset px-1">
        {plateCode ? (
          <Text variant="label" className="font-bold">
            {plateCode}
          </Text>
        ) : (
          <Icon as={Globe} />
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <Text variant="strong" className="shrink">
            {title}
          </Text>
          <Badge tone={KIND_TONES[link.kind]} label={t(`offences.insurers.kinds.${link.kind}`)} />
        </View>
        <Text variant="secondary">{subtitle}</Text>
      </View>
      <Icon as={ExternalLink} size={18} color="muted" />
    </Pressable>
  );
}

export function ForeignInsurerScreen() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const [query, setQuery] = useState('');
  const countries = findInsurerCountries(INSURER_COUNTRIES, query);

  const callButton = (
    <Button
      size="large"
      icon={Phone}
      label={t('offences.insurers.callHotline', { number: CENTRAL_HOTLINE_NUMBER.replaceAll(' ', '\u00a0') })}
      onPress={() => openUrl(`tel:${CENTRAL_HOTLINE_NUMBER.replaceAll(' ', '')}`)}
    />
  );
  const generalLinks = (
    <Section title={t('offences.insurers.allCountries')}>
      <ListGroup>
        <LinkRow
          link={CENTRAL_HOTLINE_LINK}
          plateCode="D"
          title={CENTRAL_HOTLINE_LINK.organisation}
          subtitle={t('offences.insurers.hotlineDescription')}
        />
        <LinkRow
          link={GREEN_CARD_BUREAU_LINK}
          plateCode="D"
          title={GREEN_CARD_BUREAU_LINK.organisation}
          subtitle={t('offences.insurers.greenCardDescription')}
        />
        <LinkRow
          link={COUNCIL_OF_BUREAUX_LINK}
          title={COUNCIL_OF_BUREAUX_LINK.organisation}
          subtitle={t('offences.insurers.councilDescription')}
        />
      </ListGroup>
    </Section>
  );

  return (
    <Screen title={t('offences.insurers.title')} footer={callButton}>
      <SearchField
        label={t('offences.insurers.searchLabel')}
        placeholder={t('offences.insurers.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
      />
      {countries.length > 0 ? (
        <Section title={t('offences.insurers.countries')}>
          <ListGroup>
            {countries.flatMap(({ name, plateCode, links }) =>
              links.map((link) => (
                <LinkRow key={link.url} link={link} plateCode={plateCode} title={name} subtitle={link.organisation} />
              )),
            )}
          </ListGroup>
        </Section>
      ) : (
        <Banner tone="info" message={t('offences.insurers.emptyMessage')} />
      )}
      {generalLinks}
      <Text variant="secondary">{t('offences.insurers.footnote')}</Text>
    </Screen>
  );
}
