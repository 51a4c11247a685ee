import { Badge, VisuallyHidden } from '@mantine/core';
import { formatElapsedTime } from '@mapire/domain/formats';
import { getReportAgeLevel } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { IoAlertCircle, IoTime } from 'react-icons/io5';

const APPEARANCE_BY_LEVEL = {
  delayed: { tone: 'warning', Icon: IoTime },
  overdue: { tone: 'error', Icon: IoAlertCircle },
};

/** The age of `report`: plain text until it has waited too long. */
export function AgeBadge({ report, now }) {
  const { t } = useTranslation();
  const age = formatElapsedTime(now - report.createdAt);
  const level = getReportAgeLevel(report, now);
  if (!level) return age;

  const { tone, Icon } = APPEARANCE_BY_LEVEL[level];
  const description = t(`reports.ageLevels.${level}`);
  return (
    <Badge
      color={tone}
      px={8}
      pos="relative"
      title={description}
      leftSection={<Icon aria-hidden size={14} />}
    >
      {age}
      <VisuallyHidden>{description}</VisuallyHidden>
    </Badge>
  );
}
