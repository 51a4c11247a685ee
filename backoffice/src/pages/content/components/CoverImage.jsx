import { Center, Image } from '@mantine/core';
import { IoImageOutline } from 'react-icons/io5';

export const FIELD_PICTURE_WIDTH = 128;

/** A 16:9 picture, or its placeholder when `url` is empty. Other props are Mantine style props. */
export function CoverImage({ url, ...styleProps }) {
  const frameProps = { ...styleProps, flex: 'none', style: { aspectRatio: '16 / 9' } };
  if (url) return <Image src={url} alt="" {...frameProps} />;
  return (
    <Center bg="brand.0" c="brand" {...frameProps}>
      <IoImageOutline aria-hidden size={24} />
    </Center>
  );
}
