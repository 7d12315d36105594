import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { type FineRange, FULL_FINE_RANGE, parseFineCents } from '@/models/offences/filter';

import { FineRangeSlider } from './fine-range-slider';
import { formatEuroAmount } from './offence-text';

type Limit = keyof FineRange;

/** What the user typed. It is shown until the slider or a reset replaces `range`. */
interface Draft {
  texts: Record<Limit, string>;
  range: FineRange;
}

function formatLimits(range: FineRange): Draft['texts'] {
  const formatLimit = (limit: Limit) => (range[limit] === FULL_FINE_RANGE[limit] ? '' : formatEuroAmount(range[limit]));
  return { minCents: formatLimit('minCents'), maxCents: formatLimit('maxCents') };
}

function parseLimits(texts: Draft['texts']): FineRange | 'invalidAmount' | 'reversedRange' {
  const parseLimit = (limit: Limit) =>
    texts[limit].trim() === '' ? FULL_FINE_RANGE[limit] : parseFineCents(texts[limit]);
  const minCents = parseLimit('minCents');
  const maxCents = parseLimit('maxCents');
  if (minCents === null || maxCents === null) {
    return 'invalidAmount';
  }
  return minCents > maxCents ? 'reversedRange' : { minCents, maxCents };
}

interface FineRangeControlProps {
  range: FineRange;
  onChange(range: FineRange): void;
}

export function FineRangeControl({ range, onChange }: FineRangeControlProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<Draft | null>(null);
  // "100" is typed as "1" and "10" first, so a problem turns red only once the field is left.
  const [isTyping, setIsTyping] = useState(false);
  const texts = draft?.range === range ? draft.texts : formatLimits(range);
  const parsedRange = parseLimits(texts);
  const hasProblem = typeof parsedRange === 'string';

  function handleChangeText(limit: Limit, text: string): void {
    const changedTexts = { ...texts, [limit]: text };
    const changedRange = parseLimits(changedTexts);
    const validRange = typeof changedRange === 'string' ? { ...range } : changedRange;
    setDraft({ texts: changedTexts, range: validRange });
    onChange(validRange);
  }

  function renderField(limit: Limit) {
    return (
      <TextField
        isLabelHidden
        selectTextOnFocus
        label={t(`offences.filter.${limit}`)}
        placeholder={t(`offences.filter.${limit}Placeholder`)}
        inputMode="decimal"
        returnKeyType="done"
        maxLength={10}
        value={texts[limit]}
        trailing={<Text className="text-muted">{t('offences.filter.currency')}</Text>}
        onChangeText={(text) => handleChangeText(limit, text)}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
        className="w-24"
      />
    );
  }

  return (
    <View>
      <View className="flex-row items-center gap-2">
        {/* The problem replaces the label, so that the chips below do not move under the finger. */}
        <Text
          variant="label"
          aria-live="polite"
          className={hasProblem && !isTyping ? 'flex-1 text-error' : 'flex-1 text-muted'}
        >
          {t(`offences.filter.${hasProblem ? parsedRange : 'fine'}`)}
        </Text>
        {renderField('minCents')}
        {renderField('maxCents')}
      </View>
      <FineRangeSlider range={range} onChange={onChange} />
    </View>
  );
}
