import './device/browser/no-eval';
import './theme/global.css';
import './theme/fonts.css';
import './device/browser/page.css';
import {createRoot} from 'react-dom/client';
import {App} from './app';
import {createBrowserDevice} from './device/browser/browser-device';
import type {Device} from './device/device';

export function startInBrowser({basePath, ...abilities}: {basePath: string} & Partial<Device>) {
  const root = document.getElementById('root');
  if (!root) throw new Error('The page needs an element whose id is "root".');
  createRoot(root).render(<App device={{...createBrowserDevice(basePath), ...abilities}} />);
}
