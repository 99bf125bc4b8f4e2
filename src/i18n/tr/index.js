import about from './about.json';
import common from './common.json';
import conversation from './conversation.json';
import destinations from './destinations.json';
import dishes from './dishes.json';
import errors from './errors.json';
import history from './history.json';
import home from './home.json';
import languages from './languages.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import packs from './packs.json';
import paywall from './paywall.json';
import phrases from './phrases.json';
import scan from './scan.json';
import settings from './settings.json';
import text from './text.json';
import tools from './tools.json';
import translation from './translation.json';
import voice from './voice.json';

export const tr = {
  about,
  common,
  conversation,
  destinations,
  dishes,
  errors,
  history,
  home,
  languages,
  notifications,
  onboarding,
  packs,
  paywall,
  phrases,
  scan,
  settings,
  text,
  tools,
  translation,
  voice,
};
