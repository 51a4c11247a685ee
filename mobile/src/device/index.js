import * as appearance from './appearance';
import * as audio from './audio';
import * as clipboard from './clipboard';
import * as files from './files';
import * as haptics from './haptics';
import * as location from './location';
import * as network from './network';
import * as notifications from './notifications';
import * as photos from './photos';
import * as printing from './printing';
import * as sharing from './sharing';
import * as systemApps from './systemApps';
import * as thumbnails from './thumbnails';
import * as videos from './videos';

/** The phone's capabilities. Screens reach them through `useDependencies().device`. */
export const device = {
  appearance,
  audio,
  clipboard,
  files,
  haptics,
  location,
  network,
  notifications,
  photos,
  printing,
  sharing,
  systemApps,
  thumbnails,
  videos,
};
