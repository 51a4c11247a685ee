import * as files from './files';
import * as haptics from './haptics';
import * as location from './location';
import * as network from './network';
import * as notifications from './notifications';
import * as photos from './photos';
import * as sharing from './sharing';
import * as systemApps from './systemApps';

/** The phone's capabilities. Screens reach them through `useDependencies().device`. */
export const device = {
  files,
  haptics,
  location,
  network,
  notifications,
  photos,
  sharing,
  systemApps,
};
