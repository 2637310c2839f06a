"""Writes a trained network as the files that the reader loads."""

from pathlib import Path

import numpy
import onnx
import torch
from examples import Example
from network import TAGS, Encoder, Linker
from torch import Tensor, nn

LARGE = 1000


class Tagging(nn.Module):
    """The encoder for one notice, with its scores as chances."""

    def __init__(self, encoder: Encoder) -> None:
        super().__init__()
        self.encoder = encoder

    def forward(self, values: Tensor, pairs: Tensor, heads: Tensor) -> tuple[Tensor, ...]:
        given = (values.T[:, None], pairs.T, heads.T[:, None])
        states, scores = (each[:, 0] for each in self.encoder(*(each.long() for each in given)))
        return states, scores[:, :TAGS].softmax(1), scores[:, TAGS:-1].softmax(1), scores[:, -1].sigmoid()


class Linking(nn.Module):
    def __init__(self, linker: Linker) -> None:
        super().__init__()
        self.linker = linker

    def forward(
        self, states: Tensor, places: Tensor, hints: Tensor, anchors: Tensor, traits: Tensor, names: Tensor
    ) -> tuple[Tensor, ...]:
        given = (places.T, hints.T, anchors.T, traits, names)
        days, weights, holds = self.linker(states, *(each.long() for each in given))
        return days[..., 0].softmax(1), days[..., 1].sigmoid(), weights, holds.sigmoid()


def halve(file: Path) -> None:
    """Stores the weights in 16 bits. The runtime widens them again as it loads."""
    model = onnx.load(file)
    for weights in model.graph.initializer:
        values, name = onnx.numpy_helper.to_array(weights), weights.name
        if values.dtype == numpy.float32 and values.size > LARGE:
            weights.CopyFrom(onnx.numpy_helper.from_array(values.astype(numpy.float16), f"{name}.half"))
            model.graph.node.insert(0, onnx.helper.make_node("Cast", [weights.name], [name], to=onnx.TensorProto.FLOAT))
    onnx.save(model, file)


def write(module: nn.Module, inputs: dict[str, Tensor], outputs: list[str], file: Path) -> None:
    torch.onnx.export(
        module.eval(),
        tuple(each if each.is_floating_point() else each.int() for each in inputs.values()),
        file,
        input_names=list(inputs),
        output_names=outputs,
        dynamic_axes={name: {0: f"{name}_rows", 1: f"{name}_columns"} for name in inputs},
        opset_version=17,
        dynamo=False,
    )
    halve(file)


def export(encoder: Encoder, linker: Linker, sample: Example, out: Path) -> None:
    out.mkdir(parents=True, exist_ok=True)
    tagging = Tagging(encoder)
    words = {"values": sample.values.T, "pairs": sample.pairs[None], "heads": sample.heads.T}
    write(tagging, words, ["states", "tags", "parts", "optional"], out / "encoder.onnx")
    links = {
        "states": tagging(*words.values())[0].detach(),
        **{key: getattr(sample, key).T for key in ("places", "hints", "anchors")},
        "traits": sample.traits,
        "names": torch.zeros(3, 2, dtype=torch.long),
    }
    write(Linking(linker), links, ["days", "alsoDays", "weights", "holds"], out / "linker.onnx")
