import { Avatar } from '@mantine/core';
import { IoCubeOutline } from 'react-icons/io5';

export function ItemImage({ item }) {
  return (
    <Avatar src={item.imageUrl} alt="" radius="md" size={40}>
      <IoCubeOutline size={20} />
    </Avatar>
  );
}
