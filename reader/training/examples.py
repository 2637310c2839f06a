"""Turns the examples that the reader wrote into tensors."""

import json
import sys
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

import torch
from network import KINDS, PARTS
from torch import Tensor

# A word or a pair must be in this many notices to be learnt by itself.
LEAST_NOTICES = {"word": 2, "pair": 5}
OTHER_MENTION = 0.4
Vocabulary = dict[str, dict[str, int]]


@dataclass
class Example:
    values: Tensor
    pairs: Tensor
    heads: Tensor
    places: Tensor
    hints: Tensor
    anchors: Tensor
    traits: Tensor
    tags: Tensor
    parts: Tensor
    optional: Tensor
    weights: Tensor
    names: Tensor
    days: Tensor
    holds: Tensor


def read(files: list[Path]) -> list[dict]:
    notices = []
    for file in files:
        notice = json.loads(file.read_text())
        notice["columns"] = {name: list(map(sys.intern, values)) for name, values in notice["columns"].items()}
        notices.append(notice)
    return notices


def vocabulary_of(notices: list[dict]) -> Vocabulary:
    """Numbers the values of each column. Pairs and traits have tables of their own; 0 is an unknown value."""
    counts: dict[str, Counter] = {}
    for notice in notices:
        for column, values in {**notice["columns"], "trait": sum(notice["traits"], [])}.items():
            counts.setdefault(column, Counter()).update(set(values))
    vocabulary: Vocabulary = {}
    taken = 0
    for column, count in counts.items():
        known = sorted(value for value, seen in count.items() if seen >= LEAST_NOTICES.get(column, 2))
        first = 1 if column in ("pair", "trait") else taken + 1
        vocabulary[column] = {value: first + at for at, value in enumerate(known)}
        taken += 0 if column in ("pair", "trait") else len(known)
    return vocabulary


def example_of(notice: dict, vocabulary: Vocabulary) -> Example:
    ids = {
        column: [vocabulary[column].get(value, 0) for value in values] for column, values in notice["columns"].items()
    }
    pairs = torch.tensor(ids.pop("pair"))
    tags, parts, optional = torch.zeros_like(pairs), torch.zeros_like(pairs), torch.zeros(len(pairs))
    names, days, weights = [], [], torch.ones(len(pairs))
    words = notice["columns"]["word"]
    holds = torch.zeros(len(notice["dates"]), len(KINDS))
    for answer in notice["answers"]:
        tokens = answer["tokens"]
        if answer["kind"] in PARTS:
            parts[tokens] = 1 + PARTS.index(answer["kind"])
        elif tokens:
            first = 1 + 2 * KINDS.index(answer["kind"])
            tags[tokens], tags[tokens[0]], optional[tokens] = first + 1, first, float(answer["isOptional"])
            holds[answer["days"], KINDS.index(answer["kind"])] = 1
            if answer["days"]:
                names.append([tokens[0], tokens[-1]])
                days.append([day in answer["days"] for day in range(len(notice["dates"]))])
    # Which mention of an item is marked is partly a matter of taste, so its other mentions count for little.
    for first, last in names:
        name = words[first : last + 1]
        for at in (at for at, word in enumerate(words) if word == name[0] and words[at : at + len(name)] == name):
            weights[at : at + len(name)] = torch.where(tags[at : at + len(name)] > 0, 1, OTHER_MENTION)
    return Example(
        torch.tensor(list(ids.values())).T,
        pairs,
        *(torch.tensor(notice[key]).T for key in ("heads", "places", "hints", "anchors")),
        torch.tensor([[vocabulary["trait"].get(trait, 0) for trait in traits] for traits in notice["traits"]]),
        tags,
        parts,
        optional,
        weights,
        torch.tensor(names, dtype=torch.long).reshape(-1, 2),
        torch.tensor(days, dtype=torch.bool).reshape(-1, len(holds)),
        holds,
    )
