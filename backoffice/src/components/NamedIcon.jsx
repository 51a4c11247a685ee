import { ThemeIcon } from '@mantine/core';
import {
  IoCall,
  IoCheckmarkCircle,
  IoCloseCircle,
  IoConstruct,
  IoEllipseOutline,
  IoFlame,
  IoFlash,
  IoHeart,
  IoLeaf,
  IoRadioButtonOn,
  IoRainy,
  IoRemoveCircle,
  IoSubway,
  IoTv,
  IoWater,
  IoWifi,
} from 'react-icons/io5';

const ICONS_BY_NAME = {
  call: IoCall,
  'checkmark-circle': IoCheckmarkCircle,
  'close-circle': IoCloseCircle,
  construct: IoConstruct,
  'ellipse-outline': IoEllipseOutline,
  flame: IoFlame,
  flash: IoFlash,
  heart: IoHeart,
  leaf: IoLeaf,
  'radio-button-on': IoRadioButtonOn,
  rainy: IoRainy,
  'remove-circle': IoRemoveCircle,
  subway: IoSubway,
  tv: IoTv,
  water: IoWater,
  wifi: IoWifi,
};

/** Draws an icon that the domain package refers to by its Ionicons name. */
export function NamedIcon({ name, ...props }) {
  const Icon = ICONS_BY_NAME[name];
  return <Icon aria-hidden {...props} />;
}

export function IconTile({ icon, tone, size = 40 }) {
  return (
    <ThemeIcon variant="light" color={tone} size={size}>
      <NamedIcon name={icon} size={size / 2} />
    </ThemeIcon>
  );
}
