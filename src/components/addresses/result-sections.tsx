import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { joinDetails } from '@/lib/format';
import type { TemplateResult } from '@/models/addresses/saved-locations';
import type { SearchResult } from '@/models/addresses/search-result';

import { type ResultActions, SearchResultRow } from './search-result-row';

interface ResultSectionProps {
  title: string;
  results: SearchResult[];
  actions: ResultActions;
  icon?: IconComponent;
}

export function ResultSection({ title, results, actions, icon }: ResultSectionProps) {
  return results.length > 0 ? (
    <Section title={title}>
      <ListGroup>
        {results.map((result) => {
          const { label, lat, lng } = result.address;
          return (
            <SearchResultRow
              key={`${result.address.kind} ${label} ${lat} ${lng}`}
              result={result}
              actions={actions}
              icon={icon}
            />
          );
        })}
      </ListGroup>
    </Section>
  ) : null;
}

interface TemplateSectionProps {
  results: TemplateResult[];
  actions: ResultActions;
}

export function TemplateSection({ results, actions }: TemplateSectionProps) {
  const { t } = useTranslation();
  return results.length > 0 ? (
    <Section title={t('addresses.search.templateSection')}>
      <ListGroup>
        {results.map((result) => {
          const { id, name, address, stagingPositions } = result.template;
          const count = stagingPositions.length;
          return (
            <SearchResultRow
              key={id}
              result={result}
              actions={actions}
              templateId={id}
              icon={Bookmark}
              title={name}
              subtitle={joinDetails(address.label, count > 0 && t('templates.stagingCount', { count }))}
            />
          );
        })}
      </ListGroup>
    </Section>
  ) : null;
}
