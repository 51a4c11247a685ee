import { ActionIcon, Box, Center } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPlay } from 'react-icons/io5';

/** A 16:9 poster of `posterWidth` with a play button, which turns it into a full-width player. */
export function VideoPreview({ url, posterUrl, posterWidth = '100%', radius }) {
  const { t } = useTranslation();
  const [hasStarted, setHasStarted] = useState(false);
  const videoProps = {
    component: 'video',
    src: url,
    poster: posterUrl,
    display: 'block',
    w: '100%',
    bdrs: radius,
    style: { aspectRatio: '16 / 9' },
  };
  if (hasStarted) return <Box {...videoProps} bg="black" controls autoPlay />;

  return (
    <Box pos="relative" w={posterWidth} flex="none">
      <Box {...videoProps} bg="var(--mapire-surfaceMuted)" preload="metadata" />
      <Center pos="absolute" inset={0}>
        <ActionIcon
          radius="xl"
          size="lg"
          aria-label={t('content.video.play')}
          onClick={() => setHasStarted(true)}
        >
          <IoPlay size={16} />
        </ActionIcon>
      </Center>
    </Box>
  );
}
