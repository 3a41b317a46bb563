import './prepare';
import './zodSetup';
import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import App from '../src/App';
import {keepShellOffline} from './offlineShell';

const root = createRoot(document.getElementById('root')!);
// The safe area holds the screens back for one render. With that done now, they mount once the store is restored.
flushSync(() => root.render(<App />));
keepShellOffline().catch(console.warn);
