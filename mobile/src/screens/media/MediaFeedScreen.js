import { MEDIA_TYPES } from '@mapire/domain/media';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { defineMediaFeedQuery } from '../../api/media';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { VideoScreenSkeleton } from '../../components/video/VideoScreenSkeleton';
import { SPACING } from '../../constants/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { FeaturedMediaCard } from './components/FeaturedMediaCard';
import { MediaRow, THUMBNAIL_WIDTH } from './components/MediaRow';

const TYPE_OPTIONS = Object.entries(MEDIA_TYPES).map(([value, { pluralLabel }]) => ({
  value,
  label: pluralLabel,
}));

function TitledMediaRow({ item }) {
  const { t } = useTranslation();
  return (
    <View style={styles.titledRow}>
      <Section title={t('media.recent')}>
        <MediaRow item={item} />
      </Section>
    </View>
  );
}

const ROW_COMPONENTS = { featured: FeaturedMediaCard, titled: TitledMediaRow, plain: MediaRow };

function getRowType(_item, index) {
  if (index === 0) return 'featured';
  return index === 1 ? 'titled' : 'plain';
}

function renderItem({ item, index }) {
  const Row = ROW_COMPONENTS[getRowType(item, index)];
  return <Row item={item} />;
}

export function MediaFeedScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const feedQuery = usePagedQuery(defineMediaFeedQuery(filter));

  return (
    <Screen header={<ScreenHeader title={t('media.title')} />}>
      <ChipGroup
        isScrollable
        label={t('media.filterLabel')}
        options={[{ value: 'all', label: t('media.allTypes') }, ...TYPE_OPTIONS]}
        value={filter}
        onChange={setFilter}
      />
      <PagedList
        key={filter}
        query={feedQuery}
        renderItem={renderItem}
        getItemType={getRowType}
        skeleton={<VideoScreenSkeleton thumbnailWidth={THUMBNAIL_WIDTH} />}
        emptyState={
          <EmptyState
            icon="play-circle-outline"
            tone="pink"
            title={t(`media.emptyTitles.${filter}`)}
            message={t('media.emptyMessage')}
            action={
              filter !== 'all' && { label: t('media.viewAll'), onPress: () => setFilter('all') }
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titledRow: { paddingTop: SPACING.sm },
});
