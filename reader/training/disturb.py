"""Varies each example, so that the network reads the context, survives OCR, and does not lean on the rules."""

import random
from dataclasses import replace

import torch
from examples import Example
from torch import Tensor

RULE_COLUMNS = ("found", "doubt", "foundIn")
WORD_TABLE_COLUMNS = ("known", "noun")
WORD_COLUMNS = ("word", "ending", "script", "segment", *WORD_TABLE_COLUMNS)
CHANCE = {
    "name exchanged": 0.2,
    "name half hidden": 0.15,
    "word hidden": 0.04,
    "word misread": 0.015,
    "pair hidden": 0.15,
    "value hidden": 0.04,
    "rules hidden": 0.15,
    "word tables hidden": 0.2,
}


def happens(what: str, *shape: int) -> Tensor:
    return torch.rand(shape) < CHANCE[what]


class Disturber:
    def __init__(self, examples: list[Example], columns: list[str]) -> None:
        self.word = columns.index("word")
        self.rules, self.tables, self.words = (
            [columns.index(name) for name in names] for names in (RULE_COLUMNS, WORD_TABLE_COLUMNS, WORD_COLUMNS)
        )
        self.names: dict[tuple[int, int], list[tuple[Example, int]]] = {}
        for each in examples:
            for first, last in each.names.tolist():
                self.names.setdefault((int(each.tags[first]), last - first), []).append((each, first))

    def with_other_names(self, example: Example) -> tuple[Tensor, Tensor]:
        """Values and pairs, with some names exchanged for others of their kind and length."""
        values, pairs = example.values.clone(), example.pairs.clone()
        for first, last in example.names.tolist():
            if happens("name exchanged"):
                other, start = random.choice(self.names[int(example.tags[first]), last - first])
                end = start + last - first
                values[first : last + 1, self.words] = other.values[start : end + 1, self.words]
                pairs[first:last], pairs[first - 1], pairs[last] = other.pairs[start:end], 0, 0
        return values, pairs

    def __call__(self, example: Example) -> Example:
        values, pairs = self.with_other_names(example)
        length, hints = len(pairs), example.hints.clone()
        name = (example.tags % 2).cumsum(0)
        in_name = happens("name half hidden", length + 1)[name] & (example.tags > 0) & (torch.rand(length) < 0.5)
        hidden, misread = happens("word hidden", length) | in_name, happens("word misread", length)
        values[misread, self.word] = values[torch.randperm(length), self.word][misread]
        values[hidden, self.word] = 0
        if happens("rules hidden"):
            values[:, self.rules], hints[:, :2] = 0, -1
        if happens("word tables hidden"):
            values[:, self.tables] = 0
        changed = hidden | misread
        return replace(
            example,
            values=values * ~happens("value hidden", *values.shape),
            pairs=pairs * ~(changed | changed.roll(-1) | happens("pair hidden", length)),
            hints=hints,
        )
