import { Button, Group, Menu } from '@mantine/core';
import { listLaterStatuses } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { IoChevronUp } from 'react-icons/io5';

/** Calls `onSelect` with a status after `currentStatus`, or with null for a note alone. */
export function ResponseButtons({ currentStatus, canSendNoteAlone, isPending, onSelect }) {
  const { t } = useTranslation();
  const [nextStatus, ...furtherStatuses] = listLaterStatuses(currentStatus).filter(
    (status) => status !== 'rejected',
  );

  return (
    <Group gap={8} wrap="nowrap">
      <Button
        variant="outline"
        size="md"
        fz="sm"
        px="sm"
        disabled={isPending}
        onClick={() => onSelect('rejected')}
      >
        {t('reports.response.actions.rejected')}
      </Button>
      <Button.Group flex={1}>
        <Button
          size="md"
          fz="sm"
          px="xs"
          flex={1}
          loading={isPending}
          onClick={() => onSelect(nextStatus)}
        >
          {t(`reports.response.actions.${nextStatus}`)}
        </Button>
        <Menu position="top-end" shadow="md">
          <Menu.Target>
            <Button
              size="md"
              px="xs"
              color="brand.7"
              aria-label={t('reports.response.moreActions')}
              disabled={isPending}
            >
              <IoChevronUp aria-hidden size={18} />
            </Button>
          </Menu.Target>
          <Menu.Dropdown>
            {furtherStatuses.map((status) => (
              <Menu.Item key={status} onClick={() => onSelect(status)}>
                {t(`reports.response.actions.${status}`)}
              </Menu.Item>
            ))}
            <Menu.Item disabled={!canSendNoteAlone} onClick={() => onSelect(null)}>
              {t('reports.response.sendNote')}
            </Menu.Item>
          </Menu.Dropdown>
        </Menu>
      </Button.Group>
    </Group>
  );
}
