"""What training needs to know before its first step, measured on one batch of pictures."""

import torch
from torch import Tensor

from network import HEATS, LAYERS, Weights, all_maps, convolve, from_levels, next_map


def random_weights(levels: Tensor) -> Weights:
    """Noise, scaled so that each channel starts with a mean of 0 and a spread of 1."""
    maps, weights = [from_levels(levels)], []
    for layer in LAYERS:
        filters = torch.randn(layer.outputs, layer.size**2 * layer.inputs, device=levels.device)
        spread, mean = torch.std_mean(convolve(layer, maps[layer.source], filters), (0, 2, 3))
        gain = (0.1 if layer is LAYERS[-1] else 1) / spread
        weights += [filters * gain[:, None], -mean * gain]
        maps.append(next_map(layer, maps, *weights[-2:]))
    # Most cells hold no pill.
    weights[-1][: len(HEATS)] -= 3
    return weights


def mean_inputs(weights: Weights, levels: Tensor) -> list[Tensor]:
    """For each layer, the mean of what its filters are multiplied by."""
    maps = all_maps(weights, levels)
    return [maps[layer.source].mean((0, 2, 3)).repeat(layer.size**2) for layer in LAYERS]
