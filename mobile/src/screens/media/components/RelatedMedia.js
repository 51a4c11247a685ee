import { selectRelatedItems } from '@mapire/domain/media';
import { useTranslation } from 'react-i18next';
import { defineRelatedCandidatesQuery } from '../../../api/media';
import { QueryContent } from '../../../components/QueryContent';
import { Section } from '../../../components/Section';
import { SkeletonCards } from '../../../components/Skeleton';
import { useIsOffline } from '../../../context/NetworkContext';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { MediaRow } from './MediaRow';

export function RelatedMedia({ item }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const sameTypeQuery = useLiveQuery(defineRelatedCandidatesQuery(item.type));
  const newestItems = useLiveQuery(defineRelatedCandidatesQuery('all')).data ?? [];
  const relatedItems = selectRelatedItems(item, sameTypeQuery.data ?? [], newestItems);
  const hasNothingToShow = sameTypeQuery.data ? relatedItems.length === 0 : isOffline;
  if (hasNothingToShow) return null;

  return (
    <Section title={t('media.related')}>
      <QueryContent query={sameTypeQuery} skeleton={<SkeletonCards count={2} />} isCompact>
        {() => relatedItems.map((related) => <MediaRow key={related.id} item={related} />)}
      </QueryContent>
    </Section>
  );
}
