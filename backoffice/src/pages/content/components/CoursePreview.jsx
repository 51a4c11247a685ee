import { Badge, Group, Stack, Text, ThemeIcon } from '@mantine/core';
import { formatPlaybackTime } from '@mapire/domain/media';
import { parseAmount } from '@mapire/domain/money';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatCoursePrice, formatLessonSummary } from '../courseLabels.js';
import { CoverImage } from './CoverImage.jsx';

/** The course as the form holds it now, which can be incomplete. */
export function CoursePreview({ control }) {
  const { t } = useTranslation();
  const values = useWatch({ control });
  const priceUsdCents = parseAmount(values.priceUsdCents);
  const lessons = values.lessons.map(({ id, title, video }) => ({
    id,
    title: title || t('content.untitled'),
    durationSeconds: video?.durationSeconds ?? 0,
  }));

  return (
    <>
      <CoverImage url={values.coverUrl} />
      <Stack gap="xs" p="md">
        {priceUsdCents !== null && (
          <Badge color="success">{formatCoursePrice(t, priceUsdCents)}</Badge>
        )}
        <div>
          <Text fz="h2" fw={700}>
            {values.title || t('content.untitled')}
          </Text>
          <Text size="xs" c="dimmed">
            {[values.instructorName, formatLessonSummary(t, lessons)].filter(Boolean).join(' · ')}
          </Text>
        </div>
        <Text size="sm" lineClamp={3}>
          {values.description}
        </Text>
        {lessons.map(({ id, title, durationSeconds }, index) => (
          <Group key={id} gap="xs" wrap="nowrap">
            <ThemeIcon variant="light" color="neutral" radius="xl" size={24} fz="xs" fw={600}>
              {index + 1}
            </ThemeIcon>
            <Text size="sm" fw={600} flex={1}>
              {title}
            </Text>
            <Text size="xs" c="dimmed">
              {durationSeconds > 0 && formatPlaybackTime(durationSeconds)}
            </Text>
          </Group>
        ))}
      </Stack>
    </>
  );
}
