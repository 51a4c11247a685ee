import { Box } from '@mantine/core';

/** A 16:9 player. Other props are Mantine style props. */
export function VideoPreview({ url, posterUrl, ...styleProps }) {
  return (
    <Box
      component="video"
      src={url}
      poster={posterUrl || undefined}
      controls
      preload="metadata"
      display="block"
      flex="none"
      bg="black"
      style={{ aspectRatio: '16 / 9' }}
      {...styleProps}
    />
  );
}
