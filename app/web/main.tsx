import './prepare';
import './zodSetup';
import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import App from '../src/App';
import {keepShellOffline} from './offlineShell';

const root = createRoot(document.getElementById('root')!);
// Drawn at once, the app has read what was saved by its next render, which is then the first screen.
flushSync(() => root.render(<App />));
keepShellOffline().catch(console.warn);
