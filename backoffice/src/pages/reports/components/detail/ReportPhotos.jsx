import { Group, Image, Modal, UnstyledButton } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export function ReportPhotos({ photoUrls }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);
  if (photoUrls.length === 0) return null;

  const getPhotoLabel = (index) => t('reports.detail.photo', { position: index + 1 });
  return (
    <Group gap={8}>
      {photoUrls.map((url, index) => (
        <UnstyledButton key={url} onClick={() => setOpenIndex(index)}>
          <Image src={url} alt={getPhotoLabel(index)} w={80} h={80} radius="md" />
        </UnstyledButton>
      ))}
      {openIndex !== null && (
        <Modal
          opened
          centered
          size="xl"
          title={getPhotoLabel(openIndex)}
          onClose={() => setOpenIndex(null)}
          closeButtonProps={{ 'aria-label': t('common.close') }}
        >
          <Image
            src={photoUrls[openIndex]}
            alt={getPhotoLabel(openIndex)}
            mah="75dvh"
            fit="contain"
          />
        </Modal>
      )}
    </Group>
  );
}
