import { ActionIcon, Group, Image, Modal, UnstyledButton } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';

function StepButton({ icon: Icon, label, onClick }) {
  return (
    <ActionIcon variant="default" size="xl" radius="xl" aria-label={label} onClick={onClick}>
      <Icon size={20} />
    </ActionIcon>
  );
}

function PhotoViewer({ photoUrls, index, onIndexChange, onClose }) {
  const { t } = useTranslation();
  const photoCount = photoUrls.length;
  const label = t('reports.detail.photo', { position: index + 1, photoCount });
  const showPrevious = () => onIndexChange((index + photoCount - 1) % photoCount);
  const showNext = () => onIndexChange((index + 1) % photoCount);
  useHotkeys([
    ['ArrowLeft', showPrevious],
    ['ArrowRight', showNext],
  ]);

  return (
    <Modal opened size="xl" title={label} onClose={onClose}>
      <Group wrap="nowrap">
        {photoCount > 1 && (
          <StepButton
            icon={IoChevronBack}
            label={t('reports.detail.previousPhoto')}
            onClick={showPrevious}
          />
        )}
        <Image src={photoUrls[index]} alt={label} h="70dvh" flex={1} miw={0} fit="contain" />
        {photoCount > 1 && (
          <StepButton
            icon={IoChevronForward}
            label={t('reports.detail.nextPhoto')}
            onClick={showNext}
          />
        )}
      </Group>
    </Modal>
  );
}

export function ReportPhotos({ photoUrls }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);
  const photoCount = photoUrls.length;
  if (photoCount === 0) return null;

  return (
    <Group gap={8}>
      {photoUrls.map((url, index) => (
        <UnstyledButton key={url} onClick={() => setOpenIndex(index)}>
          <Image
            src={url}
            alt={t('reports.detail.photo', { position: index + 1, photoCount })}
            w={80}
            h={80}
            radius="md"
          />
        </UnstyledButton>
      ))}
      {openIndex !== null && (
        <PhotoViewer
          photoUrls={photoUrls}
          index={openIndex}
          onIndexChange={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Group>
  );
}
