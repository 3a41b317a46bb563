import './prepare';
import './zodSetup';
import {createRoot} from 'react-dom/client';
import App from '../src/App';
import {keepShellOffline} from './offlineShell';

createRoot(document.getElementById('root')!).render(<App />);
keepShellOffline().catch(console.warn);
