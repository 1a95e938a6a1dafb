"""A centre-point network made of one operation, the only one that the WebAssembly kernel has."""

from dataclasses import dataclass
from functools import reduce

import torch
from torch import Tensor
from torch.nn import functional

STRIDE = 4
# Each quarter of a cell has a heat of its own. Whole cells leave no room for a dip between two close pills.
HEATS = ("heatTopLeft", "heatTopRight", "heatBottomLeft", "heatBottomRight")
OUTPUTS = (*HEATS, "logW", "logH", "logSize", "whole", "half", "capsule", "heaped")
# Lengths come out as logarithms of their ratio to this many pixels, so that they start near zero.
UNIT_PIXELS = 28
# The kernel keeps activations in 16 bits, this many of them after the point. Winograd's method adds
# four activations together, and the largest come to about 30.
FRACTION_BITS = 8


@dataclass(frozen=True)
class Layer:
    """A convolution of map `source`, plus map `addend`, doubled in size if need be. Map 0 is the picture."""

    source: int
    inputs: int
    outputs: int
    size: int
    stride: int
    addend: int | None
    relu: bool


def architecture() -> list[Layer]:
    """Down to 1/32 and back to 1/4. The coarse maps let a pill be compared with its neighbours."""
    layers: list[Layer] = []

    def conv(
        source: int,
        outputs: int,
        size: int = 3,
        stride: int = 1,
        addend: int | None = None,
        relu: bool = True,
    ) -> int:
        inputs = layers[source - 1].outputs if source else 4
        layers.append(Layer(source, inputs, outputs, size, stride, addend, relu))
        return len(layers)

    top = conv(0, 16, stride=2)
    stages = []
    for channels, blocks in ((32, 1), (64, 1), (96, 2), (96, 1)):
        top = conv(top, channels, stride=2)
        for _ in range(blocks):
            top = conv(conv(top, channels), channels, addend=top)
        stages.append((top, channels))
    for skip, channels in reversed(stages[:-1]):
        coarse = conv(top, channels, size=1, relu=False)
        top = conv(conv(skip, channels, size=1, addend=coarse), channels)
    conv(conv(top, 32), len(OUTPUTS), size=1, relu=False)
    return layers


LAYERS = architecture()
# Each layer's filters, then its biases. A filter is a row, laid out as the kernel reads it: by row,
# column, then channel.
Weights = list[Tensor]


def convolve(layer: Layer, source: Tensor, filters: Tensor, biases: Tensor | None = None) -> Tensor:
    weight = filters.view(layer.outputs, layer.size, layer.size, layer.inputs).permute(0, 3, 1, 2)
    return functional.conv2d(source, weight, biases, layer.stride, layer.size // 2)


def next_map(layer: Layer, maps: list[Tensor], filters: Tensor, biases: Tensor) -> Tensor:
    result = convolve(layer, maps[layer.source], filters, biases)
    if layer.addend is not None:
        addend = maps[layer.addend]
        result += addend if addend.shape == result.shape else functional.interpolate(addend, scale_factor=2)
    return result.relu_() if layer.relu else result


def from_levels(levels: Tensor) -> Tensor:
    """The network's input for levels of 0 to 255: the colours, and a channel that makes faint edges plain."""
    light = levels.sum(1, keepdim=True)
    padded = functional.pad(light, (3, 3, 3, 3), mode="replicate")
    rows = padded.unfold(2, 7, 1).unbind(-1)
    around = reduce(torch.add, reduce(torch.add, rows).unfold(3, 7, 1).unbind(-1)) / 49
    relief = 3 * (light - around) / ((light - around).abs() + 8 + around / 25)
    return torch.cat(((levels - 128) / 64, relief), 1).contiguous(memory_format=torch.channels_last)


def all_maps(weights: Weights, levels: Tensor) -> list[Tensor]:
    maps = [from_levels(levels)]
    for layer, filters, biases in zip(LAYERS, weights[::2], weights[1::2], strict=True):
        maps.append(next_map(layer, maps, filters, biases))
    return maps


def run(weights: Weights, levels: Tensor) -> Tensor:
    return all_maps(weights, levels)[-1].float()
