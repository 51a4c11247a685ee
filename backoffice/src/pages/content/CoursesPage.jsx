import { useTranslation } from 'react-i18next';
import { IoSchoolOutline } from 'react-icons/io5';
import { TitleCell } from '../../components/TitleCell.jsx';
import { ContentListPage } from './components/ContentListPage.jsx';
import { CourseEditor } from './components/CourseEditor.jsx';
import { CoverImage } from './components/CoverImage.jsx';
import { formatCoursePrice, formatLessonSummary } from './courseLabels.js';

export function CoursesPage() {
  const { t } = useTranslation();
  const columns = [
    {
      accessor: 'title',
      title: t('content.courses.column'),
      render: ({ title, instructorName, coverUrl }) => (
        <TitleCell
          leading={<CoverImage url={coverUrl} w={80} bdrs="sm" />}
          title={title}
          subtitle={instructorName}
        />
      ),
    },
    {
      accessor: 'lessons',
      title: t('content.courses.lessons'),
      render: ({ lessons }) => formatLessonSummary(t, lessons),
    },
    {
      accessor: 'priceUsdCents',
      title: t('content.courses.price'),
      render: ({ priceUsdCents }) => formatCoursePrice(t, priceUsdCents),
    },
  ];

  return (
    <ContentListPage
      collectionName="courses"
      keyPrefix="content.courses"
      icon={IoSchoolOutline}
      statuses={['published', 'draft', 'archived']}
      columns={columns}
      renderForm={(formProps) => <CourseEditor {...formProps} />}
    />
  );
}
