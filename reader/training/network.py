"""The tagger's two networks. `Encoder` finds the names of items; `Linker` ties a name to its day."""

import torch
from torch import Tensor, nn

KINDS = ["event", "bring", "submit"]
PARTS = ["title", "issuer", "dateline"]
# Outside any name, then the first and the further tokens of each kind.
TAGS = 1 + 2 * len(KINDS)
WIDTH, PAIR_WIDTH, STATE, LINK = 96, 24, 192, 64
PLACES, HINTS, HEADS, HEAD_WIDTH = 9, 4, 3, 24
# Distances are told apart exactly when small, and roughly when large.
FARTHEST = 512
STEPS = [1, 2, 3, 4, 6, 9, 14, 22, 36, 64, 128, 256]
DISTANCES = 2 * len(STEPS) + 2


def gather(states: Tensor, at: Tensor) -> Tensor:
    """The states of some tokens, and zeros for the token -1."""
    return states[at.clamp(min=0)] * (at >= 0).unsqueeze(-1)


class Encoder(nn.Module):
    def __init__(self, values: int, pairs: int, dropout: float = 0.25) -> None:
        super().__init__()
        self.values = nn.Embedding(values, WIDTH, padding_idx=0)
        self.pairs = nn.Embedding(pairs, PAIR_WIDTH, padding_idx=0)
        for table in (self.values, self.pairs):
            nn.init.normal_(table.weight[1:], std=0.1)
        self.first = nn.LSTM(WIDTH + 2 * PAIR_WIDTH, STATE // 2, bidirectional=True)
        self.heads = nn.Linear(STATE, HEADS * HEAD_WIDTH, bias=False)
        self.second = nn.LSTM(STATE + HEADS * HEAD_WIDTH, STATE // 2, bidirectional=True)
        self.norms = nn.ModuleList(
            nn.LayerNorm(width) for width in (WIDTH + 2 * PAIR_WIDTH, STATE + HEADS * HEAD_WIDTH, STATE)
        )
        self.out = nn.Linear(STATE, TAGS + 1 + len(PARTS) + 1)
        self.dropout = dropout

    def drop(self, states: Tensor) -> Tensor:
        """Drops the same features from all the tokens of a notice."""
        return states * nn.functional.dropout(torch.ones_like(states[:1]), self.dropout) if self.training else states

    def forward(self, values: Tensor, pairs: Tensor, heads: Tensor) -> tuple[Tensor, Tensor]:
        """Takes [tokens, notices, columns], [tokens, notices] and [tokens, notices, heads]."""
        length, notices = pairs.shape
        if self.training:
            # The same sum, far quicker to train, but exported as a slow loop.
            own = nn.functional.embedding_bag(values.flatten(0, 1), self.values.weight, mode="sum", padding_idx=0)
        else:
            own = self.values(values).sum(2)
        pair = self.pairs(pairs)
        before = torch.cat([torch.zeros_like(pair[:1]), pair[:-1]])
        words = torch.cat([own.reshape(length, notices, WIDTH), pair, before], -1)
        first = self.first(self.drop(self.norms[0](words)))[0]
        flat = torch.where(heads < 0, heads, heads * notices + torch.arange(notices).reshape(1, -1, 1))
        told = self.heads(first).flatten(0, 1).split(HEAD_WIDTH, 1)
        headed = torch.cat([first, *(gather(told[nth], flat[..., nth]) for nth in range(HEADS))], 2)
        states = self.drop(self.norms[2](first + self.second(self.drop(self.norms[1](headed)))[0]))
        return states, self.out(states)


class Linker(nn.Module):
    def __init__(self, traits: int) -> None:
        super().__init__()
        self.name = nn.Linear(2 * STATE, 2 * LINK)
        self.anchor = nn.Linear(2 * STATE, 2 * LINK)
        self.traits = nn.Embedding(traits, 2 * LINK)
        self.relations = nn.Embedding(PLACES * DISTANCES + 3 * HINTS, LINK)
        for table in (self.traits, self.relations):
            nn.init.normal_(table.weight, std=0.1)
        self.mix = nn.Sequential(nn.ReLU(), nn.Dropout(0.1), nn.Linear(LINK, LINK), nn.ReLU())
        self.weigh = nn.Linear(LINK, 1)
        self.decide = nn.Sequential(nn.Linear(LINK, LINK), nn.ReLU(), nn.Linear(LINK, 2))
        self.holds = nn.Sequential(nn.Linear(3 * LINK, LINK), nn.ReLU(), nn.Linear(LINK, len(KINDS)))
        self.around = nn.Linear(STATE, LINK)
        gaps = torch.arange(-FARTHEST, FARTHEST + 1)
        steps = torch.bucketize(gaps.abs(), torch.tensor(STEPS), right=True)
        self.register_buffer("distance", 1 + len(STEPS) + gaps.sign() * steps)

    def forward(
        self, states: Tensor, places: Tensor, hints: Tensor, anchors: Tensor, traits: Tensor, names: Tensor
    ) -> tuple[Tensor, Tensor, Tensor]:
        """For each name (its first and last token): two scores for each day, and a score for each anchor.

        The first score of a day competes with the other days'. The second stands alone, for a name with several days.
        Last come, for each anchor and whatever the names, the odds that it gives the day of an item of each kind.
        """
        at, source, day = anchors.unbind(1)
        start, last = names.unbind(1)
        name = self.name(torch.cat([states[start], states[last]], 1)).unsqueeze(1)
        anchor = self.anchor(torch.cat([states[at], states[source]], 1)) * (day > 0).unsqueeze(1)
        anchor = anchor + self.traits(traits).sum(1)
        holds = self.holds(torch.cat([anchor, self.around(states[(at + 5).clamp(max=states.shape[0] - 1)])], 1))
        anchor = anchor.unsqueeze(0)
        here, there = places[start].unsqueeze(1), places[at].unsqueeze(0)
        apart = self.distance[(there - here).clamp(-FARTHEST, FARTHEST) + FARTHEST]
        apart = apart * ((here >= 0) & (there >= 0) & (day > 0).reshape(1, -1, 1))
        hint = hints[last].unsqueeze(1)
        agrees = (hint >= 0).long() + (hint == day.reshape(1, -1, 1)).long()
        relations = torch.cat(
            [apart + DISTANCES * torch.arange(PLACES), agrees + PLACES * DISTANCES + 3 * torch.arange(HINTS)], 2
        )
        pair = self.mix(self.relations(relations).sum(2) + (name + anchor)[..., :LINK] + (name * anchor)[..., LINK:])
        weight = self.weigh(pair).squeeze(2).clamp(-25, 25)
        members = (day.unsqueeze(1) == torch.arange(day.max() + 1)).float()
        total = weight.exp() @ members
        pooled = members.T @ (pair * (weight.exp() / total[:, day]).unsqueeze(2))
        return self.decide(pooled) + total.log().unsqueeze(2), weight, holds
