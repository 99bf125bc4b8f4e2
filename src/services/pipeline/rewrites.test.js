import { getTextRules } from '../../constants/languageData';
import { Placeholders } from './placeholders';
import { applyRewrites } from './rewrites';

const { inputRewrites, outputRewrites } = getTextRules();
const CASES = [inputRewrites, outputRewrites]
  .flatMap(Object.values)
  .flatMap(rules =>
    rules.map((rule, index) => ({ rule, earlierRules: rules.slice(0, index) })),
  );

it.each(CASES)(
  'changes the example $rule.example',
  ({ rule, earlierRules }) => {
    const placeholders = new Placeholders();
    const sentence = applyRewrites(rule.example, earlierRules, placeholders);

    expect(applyRewrites(sentence, [rule], placeholders)).not.toBe(sentence);
  },
);
