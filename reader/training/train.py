"""Trains the tagger: python train.py EXAMPLES OUT. docs/training.md describes the whole method."""

import argparse
import json
import random
import time
from pathlib import Path

import torch
from disturb import Disturber
from examples import Example, Vocabulary, example_of, read, vocabulary_of
from export import export
from network import TAGS, Encoder, Linker
from torch import Tensor
from torch.nn.functional import binary_cross_entropy_with_logits, cross_entropy
from torch.nn.utils.rnn import pad_sequence

BATCH_TOKENS = 5000
PEAK_RATE = 5e-3


def batches_of(examples: list[Example]) -> list[list[Example]]:
    batches: list[list[Example]] = [[]]
    for example in sorted(examples, key=lambda each: len(each.pairs) * random.uniform(0.93, 1.07)):
        if (len(batches[-1]) + 1) * len(example.pairs) > BATCH_TOKENS and batches[-1]:
            batches.append([])
        batches[-1].append(example)
    return random.sample(batches, len(batches))


def loss_of(encoder: Encoder, linker: Linker, batch: list[Example]) -> Tensor:
    """The losses of naming, of linking, of what each day holds, and of the header and the optional items."""
    values, pairs = [each.values for each in batch], [each.pairs for each in batch]
    heads = pad_sequence([each.heads for each in batch], padding_value=-1)
    states, scores = encoder(pad_sequence(values), pad_sequence(pairs), heads)
    tags, parts, optional, weights = (
        pad_sequence([getattr(each, key) for each in batch], padding_value=-100).flatten()
        for key in ("tags", "parts", "optional", "weights")
    )
    scores = scores.flatten(0, 1)
    naming = (cross_entropy(scores[:, :TAGS], tags, reduction="none") * weights).sum()
    aside = cross_entropy(scores[:, TAGS:-1], parts, reduction="sum") + binary_cross_entropy_with_logits(
        scores[tags > 0, -1], optional[tags > 0], reduction="sum"
    )
    linking = holding = torch.zeros(())
    for own, each in zip(states.unbind(1), batch):
        days, _, holds = linker(own, each.places, each.hints, each.anchors, each.traits, each.names)
        linking = linking - (days[..., 0].log_softmax(1) * each.days / each.days.sum(1, keepdim=True)).sum()
        linking = linking + 0.3 * binary_cross_entropy_with_logits(days[..., 1], each.days.float(), reduction="sum")
        by_day = torch.zeros_like(each.holds).index_reduce(0, each.anchors[:, 2], holds, "amax", include_self=False)
        holding = holding + binary_cross_entropy_with_logits(by_day[1:], each.holds[1:], reduction="sum")
    return torch.stack([naming, 2 * linking, 1.5 * holding, 0.2 * aside])


def train(examples: list[Example], held_out: list[Example], vocabulary: Vocabulary, epochs: int) -> torch.nn.ModuleList:
    columns = [column for column in vocabulary if column not in ("pair", "trait")]
    encoder = Encoder(1 + sum(len(vocabulary[column]) for column in columns), 1 + len(vocabulary["pair"]))
    linker = Linker(1 + len(vocabulary["trait"]))
    both = torch.nn.ModuleList([encoder, linker])
    disturb = Disturber(examples, columns)
    optimiser = torch.optim.AdamW(both.parameters(), betas=(0.9, 0.98), weight_decay=0.05, fused=True)
    for epoch in range(epochs):
        began, batches = time.time(), batches_of(examples)
        both.train()
        for at, batch in enumerate(batches):
            progress = (epoch + (at + 1) / len(batches)) / epochs
            optimiser.param_groups[0]["lr"] = PEAK_RATE * min(progress / 0.03, 1, 1.6 * (1 - progress))
            optimiser.zero_grad()
            loss_of(encoder, linker, [disturb(each) for each in batch]).sum().backward()
            torch.nn.utils.clip_grad_norm_(both.parameters(), 100)
            optimiser.step()
        both.eval()
        with torch.no_grad():
            loss = sum(loss_of(encoder, linker, [each]) for each in held_out) / max(1, len(held_out))
        print(f"epoch {epoch + 1}: {time.time() - began:.0f} s, held-out loss {loss}", flush=True)
    return both


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("examples", type=Path)
    parser.add_argument("out", type=Path)
    parser.add_argument("--epochs", type=int, default=12)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--hold-out", default="-", type=tuple, help="first letters of the ids to leave out")
    options = parser.parse_args()
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    random.seed(options.seed)
    torch.manual_seed(options.seed)
    files = sorted(options.examples.glob("*.json"))
    notices = read([file for file in files if not file.name.startswith(options.hold_out)])
    known = vocabulary_of(notices)
    unseen = read([file for file in files if file.name.startswith(options.hold_out)])
    sets = [[example_of(notice, known) for notice in each] for each in (notices, unseen)]
    del notices
    print(len(sets[0]), "notices", {column: len(values) for column, values in known.items()}, flush=True)
    export(*train(*sets, known, options.epochs), sets[0][0], options.out / f"network-{options.seed}")
    (options.out / "vocabulary.json").write_text(json.dumps(known, ensure_ascii=False, separators=(",", ":")))
