"""Writes the trained stages as ONNX files, with chances in place of scores, and the names of their rows."""
import json
from pathlib import Path

import torch
from torch import nn

from network import KINDS, TAGS

PROJECT = Path(__file__).parents[2]


def chances(scores, sizes):
    return torch.cat([part.softmax(1) for part in scores.split(sizes, 1)], 1)


class Stage(nn.Module):
    def __init__(self, layers, run):
        super().__init__()
        self.layers, self.run = layers, run

    def forward(self, *inputs):
        return self.run(*inputs)


def save(reader, vocabulary, sample):
    def tag(vectors):
        tags, states = reader.tag(vectors[None])
        return chances(tags, TAGS), states

    def kind(*inputs):
        kinds, works = reader.kind(*inputs)
        return chances(kinds, KINDS), works.softmax(1)

    reader.eval().requires_grad_(False)
    features = sample["readings"][0]
    vectors = reader.embed(features)
    states = tag(vectors)[1]
    # The table is most of the size, and loses nothing at half precision.
    reader.embed.half()
    stages = {
        "embed": (reader.embed.forward, (features,)),
        "tag": (tag, (vectors,)),
        "link": (lambda *inputs: reader.link(*inputs)[1].sigmoid(), (states, *sample["link"])),
        "kind": (kind, (vectors, states, *sample["kind"])),
    }
    for name, (run, inputs) in stages.items():
        # Only a vector's width is fixed.
        axes = {f"input{at}": [0] if one.is_floating_point() else [*range(one.dim())] for at, one in enumerate(inputs)}
        path = PROJECT / "functions/reader" / f"{name}.onnx"
        stage = Stage(getattr(reader, name), run).eval()
        torch.onnx.export(stage, inputs, path, input_names=[*axes], dynamic_axes=axes, dynamo=False)
    names = {title: " ".join(numbers) for title, numbers in vocabulary.items()}
    (PROJECT / "core/drafting/network/vocabulary.json").write_text(json.dumps(names, indent=2) + "\n")
