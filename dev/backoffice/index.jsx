import { createBackend } from '@mapire/backoffice/src/api/backend.js';
import { App } from '@mapire/backoffice/src/App.jsx';
import { createRoot } from 'react-dom/client';
import { connectEmulators } from '../connectEmulators.js';
import { derivePorts, FIREBASE_CONFIG, getMediaBaseUrl } from '../environment.js';
import { createFakeMediaStore } from '../fakes/mediaStore.js';
import { putFile } from './putFile.js';

const environment = { host: location.hostname, ports: derivePorts('backOffice', location.port) };
const backend = createBackend(FIREBASE_CONFIG);
connectEmulators(backend, environment);

const dependencies = {
  backend,
  mediaStore: createFakeMediaStore(getMediaBaseUrl(environment), putFile),
};

createRoot(document.getElementById('root')).render(<App dependencies={dependencies} />);
