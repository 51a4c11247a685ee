import { readFirebaseConfig } from '@mapire/domain/configuration';
import { createRoot } from 'react-dom/client';
import { createBackend } from './src/api/backend.js';
import { App } from './src/App.jsx';

const dependencies = { backend: createBackend(readFirebaseConfig(import.meta.env, 'VITE_')) };

createRoot(document.getElementById('root')).render(<App dependencies={dependencies} />);
