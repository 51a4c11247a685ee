import { Avatar } from '@mantine/core';
import { IoCubeOutline } from 'react-icons/io5';

export function ItemImage({ item, className }) {
  return (
    <Avatar src={item.imageUrl} alt="" radius="md" size={40} className={className}>
      <IoCubeOutline size={20} />
    </Avatar>
  );
}
