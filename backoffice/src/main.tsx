import { createRoot } from 'react-dom/client';
import { App } from './App';
import './fonts.css';
import { languageTag } from './i18n';

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with id "root"');
}
document.documentElement.lang = languageTag;
createRoot(container).render(<App />);
