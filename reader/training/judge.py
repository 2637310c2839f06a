"""Fits the judge's trees to trials: python judge.py TRIALS OUT."""

import json
import sys
from pathlib import Path

import lightgbm
import numpy

# These signs can only ever speak for an item, and those only against it.
FOR = ("name", "day", "also", "both", "dayHolds", "repeated", "ruled", "agreed", "agreedWords", "known", "inList")
AGAINST = (
    "ruledMaybe",
    "ruledGuess",
    "ruledOtherDay",
    "ruledOtherKind",
    "inBrackets",
    "withinRuled",
    "inRuledNote",
    "formerly",
    "rivalled",
    "otherDay",
    "otherKind",
    "namedOtherDay",
    "namedOtherKind",
    "dateTaken",
)
OPTIONAL_WEIGHT = 0.4
TREES = 220


def tree_of(node: dict, signs: list[str]) -> float | list:
    if "leaf_value" in node:
        return round(node["leaf_value"], 4)
    branches = (tree_of(node[side], signs) for side in ("left_child", "right_child"))
    return [signs[node["split_feature"]], round(node["threshold"], 4), *branches]


def fit(trials: list[dict]) -> list:
    signs = list(trials[0]["signs"])
    data = lightgbm.Dataset(
        numpy.array([list(trial["signs"].values()) for trial in trials]),
        numpy.array([trial["isRight"] for trial in trials]),
        weight=numpy.array([OPTIONAL_WEIGHT if trial["isOptional"] else 1 for trial in trials]),
    )
    settings = {
        "objective": "binary",
        "learning_rate": 0.04,
        "num_leaves": 10,
        "min_data_in_leaf": 25,
        "lambda_l2": 5,
        "feature_fraction": 0.5,
        "monotone_constraints": [(sign in FOR) - (sign in AGAINST) for sign in signs],
        "num_threads": 1,
        "verbose": -1,
    }
    trees = lightgbm.train(settings, data, TREES).dump_model()["tree_info"]
    return [tree_of(tree["tree_structure"], signs) for tree in trees]


if __name__ == "__main__":
    Path(sys.argv[2]).write_text(json.dumps(fit(json.loads(Path(sys.argv[1]).read_text())), separators=(",", ":")))
