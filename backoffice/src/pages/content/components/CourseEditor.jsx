import { Drawer, SimpleGrid, Textarea } from '@mantine/core';
import { courseFormSchema } from '@mapire/domain/courses';
import { formatAmount } from '@mapire/domain/money';
import { useTranslation } from 'react-i18next';
import { defineCourseVideosQuery } from '../../../api/content.js';
import { FormField } from '../../../components/FormField.jsx';
import { PREVIEW_LAYOUT_WIDTH } from '../../../components/PreviewLayout.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { useLiveQuery } from '../../../hooks/useLiveQuery.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { ContentDrawer } from './ContentDrawer.jsx';
import { CoursePreview } from './CoursePreview.jsx';
import { CoverField } from './CoverField.jsx';
import { LessonFields } from './LessonFields.jsx';

const NEW_COURSE = {
  title: '',
  description: '',
  instructorName: '',
  coverUrl: null,
  priceUsdCents: 0,
  lessons: [],
  status: 'draft',
};

function buildFormValues(course, videos) {
  return {
    title: course.title,
    description: course.description,
    instructorName: course.instructorName,
    coverUrl: course.coverUrl,
    priceUsdCents: formatAmount(course.priceUsdCents),
    isPublished: course.status === 'published',
    lessons: course.lessons.map(({ id, title, durationSeconds, sizeBytes }) => ({
      id,
      title,
      video: { url: videos?.urlsByLessonId[id], durationSeconds, sizeBytes },
    })),
  };
}

function CourseForm({ id, savedDocument, videos, title, onClose }) {
  const { t } = useTranslation();
  const course = savedDocument ?? NEW_COURSE;
  const form = useSchemaForm(courseFormSchema, buildFormValues(course, videos));
  const { control } = form;
  const isDraft = course.status === 'draft';

  return (
    <ContentDrawer
      title={title}
      form={form}
      savedDocument={savedDocument}
      functionNames={{ save: 'saveCourse', delete: isDraft ? 'deleteCourse' : null }}
      idInput={{ courseId: id }}
      publicationHint={isDraft ? null : t('content.courses.archiveHint')}
      preview={<CoursePreview control={control} />}
      onClose={onClose}
    >
      <FormField control={control} name="title" label={t('content.titleField')} data-autofocus />
      <FormField
        component={Textarea}
        control={control}
        name="description"
        label={t('content.courses.description')}
        autosize
        minRows={2}
      />
      <SimpleGrid cols={2}>
        <FormField
          control={control}
          name="instructorName"
          label={t('content.courses.instructor')}
          description={t('content.courses.instructorHint')}
        />
        <FormField
          control={control}
          name="priceUsdCents"
          label={t('content.courses.priceField')}
          description={t('content.courses.priceHint')}
          inputMode="decimal"
          leftSection="$"
        />
      </SimpleGrid>
      <CoverField control={control} name="coverUrl" label={t('content.courses.cover')} />
      <LessonFields control={control} />
    </ContentDrawer>
  );
}

/** Loads the lessons' URLs, which the course document does not hold, and opens the form. */
export function CourseEditor(props) {
  const { t } = useTranslation();
  const videosQuery = useLiveQuery(defineCourseVideosQuery(props.id));
  const title = t(props.savedDocument ? 'content.courses.edit' : 'content.courses.create');
  if (!props.savedDocument || videosQuery.data !== undefined)
    return <CourseForm {...props} title={title} videos={videosQuery.data} />;

  return (
    <Drawer opened size={PREVIEW_LAYOUT_WIDTH} title={title} onClose={props.onClose}>
      <QueryContent query={videosQuery} />
    </Drawer>
  );
}
