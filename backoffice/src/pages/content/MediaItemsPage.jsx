import { formatPlaybackTime, MEDIA_TYPES } from '@mapire/domain/media';
import { useTranslation } from 'react-i18next';
import { IoPlayCircleOutline } from 'react-icons/io5';
import { TitleCell } from '../../components/TitleCell.jsx';
import { ContentListPage } from './components/ContentListPage.jsx';
import { CoverImage } from './components/CoverImage.jsx';
import { MediaItemEditor } from './components/MediaItemEditor.jsx';

function renderTitle({ title, type, thumbUrl }) {
  const thumbnail = <CoverImage url={thumbUrl} w={80} bdrs="sm" />;
  return <TitleCell leading={thumbnail} title={title} subtitle={MEDIA_TYPES[type].label} />;
}

export function MediaItemsPage() {
  const { t } = useTranslation();
  const columns = [
    { accessor: 'title', title: t('content.mediaItems.column'), render: renderTitle },
    {
      accessor: 'durationSeconds',
      title: t('content.mediaItems.duration'),
      render: ({ durationSeconds }) => formatPlaybackTime(durationSeconds),
    },
  ];

  return (
    <ContentListPage
      collectionName="mediaItems"
      keyPrefix="content.mediaItems"
      icon={IoPlayCircleOutline}
      statuses={['published', 'draft']}
      columns={columns}
      renderForm={(formProps) => <MediaItemEditor {...formProps} />}
    />
  );
}
