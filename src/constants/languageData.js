// The data that the app shares with the server. Each file is evaluated on first use, not at start-up.

export function getLanguages() {
  return require('../../server/lisan/data/languages.json');
}

export function getTextRules() {
  return require('../../server/lisan/data/text_rules.json');
}

/** Returns the glossary entries that have a description. */
export function getDishes() {
  return [
    require('../../server/lisan/data/glossary/food/soups.json'),
    require('../../server/lisan/data/glossary/food/meze_salads.json'),
    require('../../server/lisan/data/glossary/food/meat_dishes.json'),
    require('../../server/lisan/data/glossary/food/seafood.json'),
    require('../../server/lisan/data/glossary/food/vegetable_dishes.json'),
    require('../../server/lisan/data/glossary/food/breads_pastries.json'),
    require('../../server/lisan/data/glossary/food/breakfast_street_food.json'),
    require('../../server/lisan/data/glossary/food/desserts.json'),
    require('../../server/lisan/data/glossary/food/drinks.json'),
  ].flat();
}

export function getGlossaryEntries() {
  return [
    getDishes(),
    require('../../server/lisan/data/glossary/food/ingredients.json'),
    require('../../server/lisan/data/glossary/food/menu_terms.json'),
    require('../../server/lisan/data/glossary/expressions.json'),
    require('../../server/lisan/data/glossary/signs/streets.json'),
    require('../../server/lisan/data/glossary/signs/transport.json'),
    require('../../server/lisan/data/glossary/signs/airports.json'),
    require('../../server/lisan/data/glossary/signs/hotels.json'),
    require('../../server/lisan/data/glossary/signs/shops.json'),
    require('../../server/lisan/data/glossary/signs/receipts.json'),
    require('../../server/lisan/data/glossary/signs/labels.json'),
    require('../../server/lisan/data/glossary/signs/mosques_museums.json'),
    require('../../server/lisan/data/glossary/signs/beaches.json'),
    require('../../server/lisan/data/glossary/signs/health.json'),
    require('../../server/lisan/data/glossary/signs/warnings.json'),
  ].flat();
}

export function getPhrasebookCategories() {
  return Object.entries({
    basics: require('../../server/lisan/data/phrasebook/basics.json'),
    eating_out: require('../../server/lisan/data/phrasebook/eating_out.json'),
    allergies: require('../../server/lisan/data/phrasebook/allergies.json'),
    transport: require('../../server/lisan/data/phrasebook/transport.json'),
    directions: require('../../server/lisan/data/phrasebook/directions.json'),
    hotel: require('../../server/lisan/data/phrasebook/hotel.json'),
    shopping: require('../../server/lisan/data/phrasebook/shopping.json'),
    sightseeing: require('../../server/lisan/data/phrasebook/sightseeing.json'),
    conversation: require('../../server/lisan/data/phrasebook/conversation.json'),
    health: require('../../server/lisan/data/phrasebook/health.json'),
    emergencies: require('../../server/lisan/data/phrasebook/emergencies.json'),
  }).map(([id, phrases]) => ({ id, phrases }));
}
