import { getPermission, requestPermission, system } from './system';

export const Accuracy = { High: 4 };
export const getForegroundPermissionsAsync = () => getPermission('location');
export const requestForegroundPermissionsAsync = () => requestPermission('location');
export const getCurrentPositionAsync = () => system.getPosition();
