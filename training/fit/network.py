"""A centre-point network made of one operation, the only one that the WebAssembly kernel has."""

from dataclasses import dataclass

import torch
from torch import Tensor, nn
from torch.nn import functional

STRIDE = 4
OUTPUTS = ("heat", "dx", "dy", "logW", "logH", "logSize", "whole", "half", "capsule")
# Lengths come out as logarithms of their ratio to this many pixels, so that they start near zero.
UNIT_PIXELS = 28
# The kernel keeps activations in 16 bits, this many of them after the point.
FRACTION_BITS = 9
CEILING = 2.0 ** (15 - FRACTION_BITS)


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


class Convolution(nn.Module):
    """Filters are rows of a matrix, laid out as the kernel reads them: by row, column, then channel."""

    def __init__(self, layer: Layer, normalised: bool) -> None:
        super().__init__()
        self.layer = layer
        filters = functional.normalize(torch.randn(layer.outputs, layer.size**2 * layer.inputs))
        self.filters = nn.Parameter(filters if normalised else filters * 0.1)
        self.bias = nn.Parameter(torch.zeros(layer.outputs), requires_grad=not normalised)
        self.norm = nn.BatchNorm2d(layer.outputs, momentum=0.02) if normalised else None

    def convolve(self, source: Tensor) -> Tensor:
        layer = self.layer
        weight = self.filters.view(layer.outputs, layer.size, layer.size, layer.inputs).permute(0, 3, 1, 2)
        return functional.conv2d(source, weight, None, layer.stride, layer.size // 2)

    def forward(self, maps: list[Tensor]) -> Tensor:
        result = self.convolve(maps[self.layer.source])
        result = result + self.bias[:, None, None] if self.norm is None else self.norm(result)
        if self.layer.addend is not None:
            addend = maps[self.layer.addend]
            same_size = addend.shape == result.shape
            result = result + (
                addend if same_size else functional.interpolate(addend, scale_factor=2).to(result.dtype)
            )
        return functional.hardtanh(result, 0, CEILING) if self.layer.relu else result


def from_levels(levels: Tensor) -> Tensor:
    """The network's input for levels of 0 to 255: the colours, and a channel that makes faint edges plain."""
    light = levels.sum(1, keepdim=True)
    padded = functional.pad(light, (3, 3, 3, 3), mode="replicate")
    around = padded.unfold(2, 7, 1).mean(-1).unfold(3, 7, 1).mean(-1)
    relief = 3 * (light - around) / ((light - around).abs() + 8 + around / 25)
    return torch.cat(((levels - 128) / 64, relief), 1).contiguous(memory_format=torch.channels_last)


class Network(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        layers = architecture()
        self.convolutions = [Convolution(layer, layer is not layers[-1]) for layer in layers]
        self.registered = nn.ModuleList(self.convolutions)
        # Most cells hold no pill.
        self.convolutions[-1].bias.data[OUTPUTS.index("heat")] = -3

    def forward(self, levels: Tensor) -> Tensor:
        maps = [from_levels(levels)]
        for convolution in self.registered:
            maps.append(convolution(maps))
        return maps[-1].float()
