"""Saves a network as the TypeScript module that the function ships, and resumes from that module."""

import base64
import json
import math
from dataclasses import asdict
from pathlib import Path

import numpy as np
import torch

from network import FRACTION_BITS, LAYERS, OUTPUTS, STRIDE, UNIT_PIXELS, Weights, run

MODEL_FOLDER = Path(__file__).resolve().parents[2] / "supabase/functions/count-pills/model"
HEADER = (
    "// Written by training/fit/train.py.\n"
    "import type { Weights } from './weights.ts';\n\n"
    "export const weights: Weights = "
)
# With this many fraction bits in the filters, a 32-bit sum has room for eight times the largest activation.
MAX_SHIFT = 13
# The kernel's transform makes a weight up to this much larger.
WINOGRAD_GAIN = 2.25


def path_of(network: str, folder: Path) -> Path:
    return folder / f"{network}.generated.ts"


@torch.no_grad()
def save(weights: Weights, path: Path) -> None:
    layers = []
    for layer, filters, biases in zip(LAYERS, weights[::2], weights[1::2], strict=True):
        shift = min(MAX_SHIFT, math.floor(math.log2(32767 / WINOGRAD_GAIN / filters.abs().max().item())))
        steps = (filters.abs().amax(1, keepdim=True) * 2**shift / 127).ceil().clamp(min=1)
        whole = (filters * 2**shift / steps).round().cpu().numpy().astype("i1")
        layers.append(
            asdict(layer)
            | {
                "shift": shift,
                "biases": (biases * 2 ** (shift + FRACTION_BITS)).round().long().tolist(),
                "steps": steps.flatten().long().tolist(),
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
    path.write_text(f"{HEADER}{json.dumps(model)};\n")


def load(path: Path) -> Weights:
    model = json.loads(path.read_text().removeprefix(HEADER).removesuffix(";\n"))
    weights = []
    for layer, saved in zip(LAYERS, model["layers"], strict=True):
        whole = torch.tensor(np.frombuffer(base64.b64decode(saved["filters"]), "i1"))
        weights.append(
            whole.view(layer.outputs, -1) * torch.tensor(saved["steps"])[:, None] / 2 ** saved["shift"]
        )
        weights.append(torch.tensor(saved["biases"]) / 2 ** (saved["shift"] + model["fractionBits"]))
    return weights


@torch.no_grad()
def save_probe(weights: Weights, folder: Path) -> None:
    """PyTorch's own answer to a fixed pattern, which network.test.ts holds the kernel to."""
    # The coarsest map comes to 5 × 7, so the kernel meets tiles that do not fit.
    width, height, every = 160, 224, 89
    y, x, channel = torch.meshgrid(torch.arange(height), torch.arange(width), torch.arange(3), indexing="ij")
    levels = (
        torch.where((x % 37 - 18) ** 2 + (y % 31 - 15) ** 2 < 170, 200, 50) + (x + 2 * y) % 9 + 15 * channel
    )
    output = run(weights, levels.permute(2, 0, 1)[None].float())[0]
    cells = output.flatten(1).T[::every].double().round(decimals=3).tolist()
    probe = {"width": width, "height": height, "every": every, "cells": cells}
    text = f"// Written by training/fit/train.py.\nexport const probe = {json.dumps(probe)};\n"
    (folder / "probe.generated.ts").write_text(text)
