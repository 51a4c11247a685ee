import { createRoot } from 'react-dom/client';
import { createBackend } from './src/api/backend.js';
import { App } from './src/App.jsx';

const dependencies = {
  backend: createBackend({
    apiKey: import.meta.env.VITE_FIREBASE_API_KEY,
    projectId: import.meta.env.VITE_FIREBASE_PROJECT_ID,
    appId: import.meta.env.VITE_FIREBASE_APP_ID,
  }),
};

createRoot(document.getElementById('root')).render(<App dependencies={dependencies} />);
