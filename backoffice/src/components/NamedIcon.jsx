import { ThemeIcon } from '@mantine/core';
import {
  IoBoat,
  IoBody,
  IoBulb,
  IoBusiness,
  IoCall,
  IoCard,
  IoCheckmarkCircle,
  IoCloseCircle,
  IoConstruct,
  IoEllipseOutline,
  IoFlame,
  IoFlash,
  IoHeart,
  IoHelpBuoy,
  IoHome,
  IoIdCard,
  IoLeaf,
  IoMap,
  IoMedkit,
  IoPeople,
  IoPulse,
  IoRadioButtonOn,
  IoRainy,
  IoRemoveCircle,
  IoRestaurant,
  IoSchool,
  IoSnow,
  IoSubway,
  IoSwapVertical,
  IoTrash,
  IoTrendingDown,
  IoTv,
  IoWarning,
  IoWater,
  IoWifi,
} from 'react-icons/io5';

const ICONS_BY_NAME = {
  boat: IoBoat,
  body: IoBody,
  bulb: IoBulb,
  business: IoBusiness,
  call: IoCall,
  card: IoCard,
  'checkmark-circle': IoCheckmarkCircle,
  'close-circle': IoCloseCircle,
  construct: IoConstruct,
  'ellipse-outline': IoEllipseOutline,
  flame: IoFlame,
  flash: IoFlash,
  heart: IoHeart,
  'help-buoy': IoHelpBuoy,
  home: IoHome,
  'id-card': IoIdCard,
  leaf: IoLeaf,
  map: IoMap,
  medkit: IoMedkit,
  people: IoPeople,
  pulse: IoPulse,
  'radio-button-on': IoRadioButtonOn,
  rainy: IoRainy,
  'remove-circle': IoRemoveCircle,
  restaurant: IoRestaurant,
  school: IoSchool,
  snow: IoSnow,
  subway: IoSubway,
  'swap-vertical': IoSwapVertical,
  trash: IoTrash,
  'trending-down': IoTrendingDown,
  tv: IoTv,
  warning: IoWarning,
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
