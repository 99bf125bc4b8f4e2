import expressions from '../../../server/lisan/data/glossary/expressions.json';
import breadsPastries from '../../../server/lisan/data/glossary/food/breads_pastries.json';
import breakfastStreetFood from '../../../server/lisan/data/glossary/food/breakfast_street_food.json';
import desserts from '../../../server/lisan/data/glossary/food/desserts.json';
import drinks from '../../../server/lisan/data/glossary/food/drinks.json';
import ingredients from '../../../server/lisan/data/glossary/food/ingredients.json';
import meatDishes from '../../../server/lisan/data/glossary/food/meat_dishes.json';
import menuTerms from '../../../server/lisan/data/glossary/food/menu_terms.json';
import mezeSalads from '../../../server/lisan/data/glossary/food/meze_salads.json';
import seafood from '../../../server/lisan/data/glossary/food/seafood.json';
import soups from '../../../server/lisan/data/glossary/food/soups.json';
import vegetableDishes from '../../../server/lisan/data/glossary/food/vegetable_dishes.json';
import airports from '../../../server/lisan/data/glossary/signs/airports.json';
import beaches from '../../../server/lisan/data/glossary/signs/beaches.json';
import health from '../../../server/lisan/data/glossary/signs/health.json';
import hotels from '../../../server/lisan/data/glossary/signs/hotels.json';
import labels from '../../../server/lisan/data/glossary/signs/labels.json';
import mosquesMuseums from '../../../server/lisan/data/glossary/signs/mosques_museums.json';
import receipts from '../../../server/lisan/data/glossary/signs/receipts.json';
import shops from '../../../server/lisan/data/glossary/signs/shops.json';
import streets from '../../../server/lisan/data/glossary/signs/streets.json';
import transport from '../../../server/lisan/data/glossary/signs/transport.json';
import warnings from '../../../server/lisan/data/glossary/signs/warnings.json';

export const DISHES = [
  soups,
  mezeSalads,
  meatDishes,
  seafood,
  vegetableDishes,
  breadsPastries,
  breakfastStreetFood,
  desserts,
  drinks,
].flat();

export const GLOSSARY_ENTRIES = [
  DISHES,
  ingredients,
  menuTerms,
  expressions,
  streets,
  transport,
  airports,
  hotels,
  shops,
  receipts,
  labels,
  mosquesMuseums,
  beaches,
  health,
  warnings,
].flat();
