import { system } from './system';

export const createURL = (path) => `mapire:/${path}`;
export const openURL = async (url) => system.openedUrls.push(url);
export const openSettings = () => openURL('app-settings:');
