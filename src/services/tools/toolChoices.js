import * as v from 'valibot';

import { UNIT_CATEGORIES } from '../../constants/units';
import { CURRENCY_CODE_SCHEMA } from './currency';
import { MAX_PEOPLE_COUNT, MIN_PEOPLE_COUNT, TIP_PRESETS } from './tip';
import { listUnits } from './units';

const PERCENT_SCHEMA = v.pipe(v.number(), v.minValue(0), v.maxValue(100));

/** Loads the store of the last choices made in Currency, Tip and Units. */
export function loadToolChoices({ loadStore }) {
  const unitPairFields = Object.fromEntries(
    UNIT_CATEGORIES.map(category => [
      `${category}Units`,
      createUnitPairSchema(category),
    ]),
  );
  return loadStore('toolChoices', {
    currencyPair: v.fallback(
      v.nullable(createPairSchema(CURRENCY_CODE_SCHEMA)),
      null,
    ),
    recentCurrencyCodes: v.fallback(v.array(CURRENCY_CODE_SCHEMA), []),
    hasCardFee: v.fallback(v.boolean(), false),
    cardFeePercent: v.fallback(PERCENT_SCHEMA, 2),
    tipPercent: v.fallback(PERCENT_SCHEMA, TIP_PRESETS[0]),
    peopleCount: v.fallback(
      v.pipe(
        v.number(),
        v.integer(),
        v.minValue(MIN_PEOPLE_COUNT),
        v.maxValue(MAX_PEOPLE_COUNT),
      ),
      MIN_PEOPLE_COUNT,
    ),
    roundsUp: v.fallback(v.boolean(), false),
    unitCategory: v.fallback(v.picklist(UNIT_CATEGORIES), UNIT_CATEGORIES[0]),
    ...unitPairFields,
  });
}

function createPairSchema(itemSchema) {
  return v.pipe(
    v.object({ from: itemSchema, to: itemSchema }),
    v.check(({ from, to }) => from !== to),
  );
}

function createUnitPairSchema(category) {
  const units = listUnits(category);
  return v.fallback(createPairSchema(v.picklist(units)), {
    from: units[0],
    to: units[1],
  });
}

export function swapPair({ from, to }) {
  return { from: to, to: from };
}

/** Sets one `side` of `pair`, `from` or `to`. Selecting the other side's `item` swaps the two. */
export function updatePair(pair, side, item) {
  const nextPair = { ...pair, [side]: item };
  return nextPair.from === nextPair.to ? swapPair(pair) : nextPair;
}
