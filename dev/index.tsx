import { registerRootComponent } from 'expo';
import { App } from '../App';
import { i18n } from '../src/i18n/i18n';
import { PhoneFrame, WIDEST_PHONE } from './PhoneFrame';
import { createBrowser } from './browser';

const device = createBrowser(new URLSearchParams(location.search));

// A browser picks Japanese glyphs and voices by the page's language.
i18n.on('languageChanged', (language) => (document.documentElement.lang = language));

registerRootComponent(innerWidth > WIDEST_PHONE ? PhoneFrame : () => <App device={device} />);
