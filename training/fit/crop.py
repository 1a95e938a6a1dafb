"""Cuts squares out of scenes at any zoom and turn, and moves their labels to match."""

from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

from pool import FIELDS, SIDE, Pool, columns


class Framing(NamedTuple):
    """Each is by crop."""

    scenes: Tensor
    middles: Tensor
    # A matrix from a step in the crop to a step in its scene.
    steps: Tensor


def places_in(framing: Framing, size: int, every: int = 1) -> Tensor:
    """Where in its scene each pixel of a crop lies, by crop, row, column and axis."""
    along = torch.arange(0, size, every, device=framing.steps.device)[:, None] + 0.5 - size / 2
    across, down = framing.steps[:, None, None].unbind(-1)
    return (framing.middles[:, None, None] + across * along) + down * along[:, None]


def pixels_at(picture: Tensor, places: Tensor) -> Tensor:
    """From 0 to 1. The picture's border is continued outwards, as in model/view.ts."""
    corners = places[:: len(places) - 1, :: len(places) - 1].flatten(0, 1)
    low, high = (corners.amin(0) - 2).long().clamp(min=0), (corners.amax(0) + 3).long().clamp(max=SIDE)
    part = picture[int(low[1]) : int(high[1]), int(low[0]) : int(high[0])].permute(2, 0, 1)[None] / 255
    grid = (places - low) * (2 / (high - low)) - 1
    return functional.grid_sample(part, grid[None], "bicubic", "border", align_corners=False)[0]


def labels_in(pool: Pool, framing: Framing, size: int) -> Tensor:
    pill = columns(pool.labels[framing.scenes])
    back = framing.steps.inverse()
    (a, b), (c, d) = (row[..., None].unbind(1) for row in back.unbind(1))
    x, y = pill["x"] - framing.middles[:, :1], pill["y"] - framing.middles[:, 1:]
    xx, xy, yy = pill["xx"], pill["xy"], pill["yy"]
    # A box keeps its proportion to the ellipse's.
    wide, high = pill["w"] / xx.clamp(min=1e-6).sqrt(), pill["h"] / yy.clamp(min=1e-6).sqrt()
    for place, extent, moment, (u, v) in (("x", "w", "xx", (a, b)), ("y", "h", "yy", (c, d))):
        pill[place] = u * x + v * y + size / 2
        pill[moment] = u * u * xx + 2 * u * v * xy + v * v * yy
        pill[extent] = pill[moment].clamp(min=0).sqrt() * torch.lerp(wide, high, v * v / (u * u + v * v))
    pill["xy"] = a * c * xx + (a * d + b * c) * xy + b * d * yy
    pill["size"] = pill["size"] * (a * d - b * c).abs().sqrt()
    return torch.stack([pill[field] for field in FIELDS], -1)


def crop(pool: Pool, framing: Framing, size: int) -> tuple[Tensor, Tensor]:
    """The crops and their labels."""
    each = zip(framing.scenes.tolist(), places_in(framing, size), strict=True)
    crops = torch.stack([pixels_at(pool.pictures[scene], places) for scene, places in each])
    return crops, labels_in(pool, framing, size)
