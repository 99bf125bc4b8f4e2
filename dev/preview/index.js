import '@fontsource-variable/inter';
import './preview.css';

import { createRoot } from 'react-dom/client';

import { createBrowserAdapters } from './createBrowserAdapters';
import { Phone } from './Phone';
import { controls, eventLog } from './sharedState';
import { Workbench } from './Workbench';

// A wide window shows the control panel, and this same page in a phone-sized frame.
const wideWindow = matchMedia('(min-width: 760px)');
wideWindow.addEventListener('change', () => location.reload());
const root = createRoot(document.getElementById('root'));

if (wideWindow.matches) {
  root.render(<Workbench />);
} else {
  const adapters = await createBrowserAdapters();
  window.lisanPreview = { adapters, controls, eventLog };
  root.render(<Phone adapters={adapters} />);
}
