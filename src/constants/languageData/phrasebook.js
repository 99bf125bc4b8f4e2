import allergies from '../../../server/lisan/data/phrasebook/allergies.json';
import basics from '../../../server/lisan/data/phrasebook/basics.json';
import conversation from '../../../server/lisan/data/phrasebook/conversation.json';
import directions from '../../../server/lisan/data/phrasebook/directions.json';
import eatingOut from '../../../server/lisan/data/phrasebook/eating_out.json';
import emergencies from '../../../server/lisan/data/phrasebook/emergencies.json';
import health from '../../../server/lisan/data/phrasebook/health.json';
import hotel from '../../../server/lisan/data/phrasebook/hotel.json';
import shopping from '../../../server/lisan/data/phrasebook/shopping.json';
import sightseeing from '../../../server/lisan/data/phrasebook/sightseeing.json';
import transport from '../../../server/lisan/data/phrasebook/transport.json';

export const PHRASEBOOK_CATEGORIES = [
  { id: 'basics', phrases: basics },
  { id: 'eating_out', phrases: eatingOut },
  { id: 'allergies', phrases: allergies },
  { id: 'transport', phrases: transport },
  { id: 'directions', phrases: directions },
  { id: 'hotel', phrases: hotel },
  { id: 'shopping', phrases: shopping },
  { id: 'sightseeing', phrases: sightseeing },
  { id: 'conversation', phrases: conversation },
  { id: 'health', phrases: health },
  { id: 'emergencies', phrases: emergencies },
];
