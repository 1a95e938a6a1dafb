"""Saves the network as the TypeScript module that the function ships, and resumes from that module."""

import base64
import json
import math
from dataclasses import asdict
from pathlib import Path

import numpy as np
import torch
from torch import Tensor

from network import FRACTION_BITS, OUTPUTS, STRIDE, UNIT_PIXELS, Convolution, Network, from_levels

MODEL_FOLDER = Path(__file__).resolve().parents[2] / "supabase/functions/count-pills/model"
WEIGHTS_FILE = "weights.generated.ts"
HEADER = (
    "// Written by training/fit/train.py.\n"
    "import type { Weights } from './weights.ts';\n\n"
    "export const weights: Weights = "
)
# With this many fraction bits in the filters, a 32-bit sum has room for eight times the largest activation.
MAX_SHIFT = 13


def folded(convolution: Convolution) -> tuple[Tensor, Tensor]:
    """The filters and biases that do alone what the convolution and its normalisation do together."""
    norm = convolution.norm
    if norm is None:
        return convolution.filters, convolution.bias
    gain = norm.weight / torch.sqrt(norm.get_buffer("running_var") + norm.eps)
    return convolution.filters * gain[:, None], norm.bias - norm.get_buffer("running_mean") * gain


@torch.no_grad()
def save(network: Network, folder: Path) -> None:
    layers = []
    for convolution in network.convolutions:
        filters, biases = folded(convolution)
        shift = min(MAX_SHIFT, math.floor(math.log2(32767 / filters.abs().max().item())))
        whole = (filters * 2**shift).round().cpu().numpy().astype("<i2")
        layers.append(
            asdict(convolution.layer)
            | {
                "shift": shift,
                "biases": (biases * 2 ** (shift + FRACTION_BITS)).round().long().tolist(),
                "filters": base64.b64encode(whole.tobytes()).decode(),
            }
        )
    model = {
        "outputs": OUTPUTS,
        "stride": STRIDE,
        "unitPixels": UNIT_PIXELS,
        "fractionBits": FRACTION_BITS,
        "layers": layers,
    }
    (folder / WEIGHTS_FILE).write_text(f"{HEADER}{json.dumps(model)};\n")


@torch.no_grad()
def resume(network: Network, levels: Tensor) -> None:
    """Loads the committed weights, and splits normalisation out again by the statistics of `levels`."""
    model = json.loads((MODEL_FOLDER / WEIGHTS_FILE).read_text().removeprefix(HEADER).removesuffix(";\n"))
    maps = [from_levels(levels)]
    for convolution, saved in zip(network.convolutions, model["layers"], strict=True):
        whole = np.frombuffer(base64.b64decode(saved["filters"]), "<i2")
        convolution.filters.copy_(torch.tensor(whole / 2 ** saved["shift"]).view_as(convolution.filters))
        biases = levels.new_tensor(saved["biases"]) / 2 ** (saved["shift"] + FRACTION_BITS)
        if (norm := convolution.norm) is None:
            convolution.bias.copy_(biases)
        else:
            lengths = convolution.filters.norm(dim=1).clamp(min=1e-6)
            convolution.filters.div_(lengths[:, None])
            variance, mean = torch.var_mean(convolution.convolve(maps[convolution.layer.source]), (0, 2, 3))
            norm.weight.copy_(torch.sqrt(variance + norm.eps) * lengths)
            norm.bias.copy_(biases + mean * lengths)
            norm.running_var, norm.running_mean = variance, mean
        maps.append(convolution(maps))


@torch.no_grad()
def save_probe(network: Network, folder: Path) -> None:
    """PyTorch's own answer to a fixed pattern, which network.test.ts holds the kernel to."""
    width, height, every = 160, 128, 53
    y, x, channel = torch.meshgrid(torch.arange(height), torch.arange(width), torch.arange(3), indexing="ij")
    levels = (
        torch.where((x % 37 - 18) ** 2 + (y % 31 - 15) ** 2 < 170, 200, 50) + (x + 2 * y) % 9 + 15 * channel
    )
    output = network.cpu().eval()(levels.permute(2, 0, 1)[None].float())[0]
    cells = output.flatten(1).T[::every].double().round(decimals=3).tolist()
    probe = {"width": width, "height": height, "every": every, "cells": cells}
    text = f"// Written by training/fit/train.py.\nexport const probe = {json.dumps(probe)};\n"
    (folder / "probe.generated.ts").write_text(text)
