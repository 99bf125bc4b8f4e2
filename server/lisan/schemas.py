"""The base class of every JSON document that the server reads or writes."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class CamelCaseModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON fields."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, frozen=True)
