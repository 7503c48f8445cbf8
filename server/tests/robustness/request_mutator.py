"""Derives invalid and extreme requests from a valid one and its OpenAPI operation."""

from collections.abc import Iterator, Mapping
from dataclasses import replace
from typing import Any

from benchmarks.journey import Call

WRONG_TYPE_VALUES = [None, [[]]]
TEXT_VALUES = ["", " ", "a\x00b", "\ud800", "x" * 5000, "'\"<%_\\>{0}\r\n🌙٤"]
NUMBER_VALUES = [-1, 0, 2**31, 2**63, 1e308, float("nan"), "1e999999", "99999999.99", "0.001"]
VALUES_BY_FORMAT = {
    "uuid": ["00000000-0000-4000-8000-000000000000", "42"],
    "date": ["0001-01-01", "9999-12-31", "1900-01-01", "2099-12-31", "2027-02-30"],
    "date-time": [
        "0001-01-01T00:00:00+14:00",
        "9999-12-31T23:59:59-12:00",
        "2000-01-01T00:00:00Z",
        "2099-12-31T23:59:59Z",
        "2027-01-15T21:00:00",
    ],
}
VALUES_BY_TYPE = {
    "string": TEXT_VALUES,
    "integer": NUMBER_VALUES,
    "number": NUMBER_VALUES,
    "boolean": [True, False],
    "array": [[], [None]],
    "object": [{}],
}

Schema = Mapping[str, Any]


class RequestMutator:
    def __init__(self, openapi_document: Schema) -> None:
        self._document = openapi_document

    def get_operation(self, call: Call) -> Schema:
        return self._document["paths"][call.template][call.method.lower()]

    def find_body_schema(self, call: Call) -> Schema | None:
        content = self.get_operation(call).get("requestBody", {}).get("content", {})
        return content.get("application/json", {}).get("schema")

    def resolve_schema(self, schema: Schema) -> Schema:
        """Follow references, and take the first alternative of a union."""
        if "$ref" in schema:
            name = schema["$ref"].rpartition("/")[2]
            return self.resolve_schema(self._document["components"]["schemas"][name])
        return self.resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema

    def list_values(self, schema: Schema) -> list[Any]:
        schema = self.resolve_schema(schema)
        if "enum" in schema:
            return [*schema["enum"], "unknown"]
        bounds = [schema[name] for name in ("minimum", "maximum") if name in schema]
        if "maxLength" in schema:
            bounds.append("🌙" * schema["maxLength"])
        values = VALUES_BY_FORMAT.get(schema.get("format")) or VALUES_BY_TYPE[schema["type"]]
        return [*values, *bounds]

    def mutate_value(self, value: Any, schema: Schema) -> Iterator[Any]:
        """Yield copies of `value` that each differ from it in one position."""
        schema = self.resolve_schema(schema)
        yield from WRONG_TYPE_VALUES
        yield from self.list_values(schema)
        if isinstance(value, dict):
            for name, property_schema in schema["properties"].items():
                for mutation in self.mutate_value(value.get(name), property_schema):
                    yield {**value, name: mutation}
        elif isinstance(value, list) and value:
            yield value * 2
            for mutation in self.mutate_value(value[0], schema["items"]):
                yield [mutation, *value[1:]]

    def mutate_call(self, call: Call) -> Iterator[Call]:
        for parameter in self.get_operation(call).get("parameters", []):
            attribute = {"path": "path_values", "query": "query"}[parameter["in"]]
            for value in self.list_values(parameter["schema"]):
                values = {**getattr(call, attribute), parameter["name"]: value}
                yield replace(call, **{attribute: values})
        if body_schema := self.find_body_schema(call):
            for body in self.mutate_value(call.body, body_schema):
                yield replace(call, body=body)
        if call.photo:
            for photo in (b"", b"not an image", call.photo[:700]):
                yield replace(call, photo=photo)
        if call.token:
            yield replace(call, token=call.token[:-2])
