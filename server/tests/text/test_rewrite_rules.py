import pytest

from lisan.text.placeholders import Placeholders
from lisan.text.rewrites import apply_rewrites
from lisan.text.rules import RULES

RULE_LISTS = [*RULES.input_rewrites.values(), *RULES.output_rewrites.values()]


@pytest.mark.parametrize(
    ("rule", "earlier_rules"),
    [pytest.param(rule, rules[:index], id=rule.example) for rules in RULE_LISTS for index, rule in enumerate(rules)],
)
def test_rule_changes_its_example(rule, earlier_rules):
    placeholders = Placeholders()
    sentence = apply_rewrites(rule.example, earlier_rules, placeholders)

    assert apply_rewrites(sentence, [rule], placeholders) != sentence
