"""The heat map that the network should give: a peak on each pill, and a valley between any two."""

from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

from network import STRIDE
from pool import columns

# The width of a pill's peak, as a share of its half axes.
PEAK_WIDTH = 0.3
# A flat top of this radius in pixels gives every pill a full peak, wherever in a quarter its centre falls.
FLAT_TOP = 1.6
# Heat starts to fall towards a valley where the next pill is only this many times as far as the nearest.
VALLEY_RATIO = 3
FAR = 1e6


class Target(NamedTuple):
    """Each is by crop, quarter and cell."""

    # The row of the label table that the quarter belongs to.
    rows: Tensor
    heat: Tensor
    # How much lower the heat is for lying between two pills.
    valley: Tensor


def squared_reach(pill: dict[str, Tensor], dx: Tensor, dy: Tensor) -> Tensor:
    """1 on the pill's ellipse. Empty rows of the label table are far from everywhere."""
    determinant = (pill["xx"] * pill["yy"] - pill["xy"] ** 2).clamp(min=1e-3)
    across = pill["yy"] / determinant * dx**2 + (pill["w"] == 0) * FAR
    return across + (pill["xx"] / determinant * dy - 2 * pill["xy"] / determinant * dx) * dy


def two_nearest(table: Tensor, centres: Tensor) -> Tensor:
    """For each cell of a crop, the rows of the two pills that reach nearest to it."""
    pill = columns(table)
    middle = len(centres) * STRIDE / 2
    outside = (table[:, :2] - middle).abs().amax(1) - middle
    in_view = (pill["w"] > 0) & (outside < (pill["w"] + pill["h"]) / 4)
    # The first two rows stand in where there are fewer pills.
    in_view[:2] = True
    near = in_view.nonzero()[:, 0]
    pill = columns(table[near].T.contiguous().T)
    reach = squared_reach(pill, pill["x"] - centres[:, None], pill["y"] - centres[:, None, None]).flatten(
        0, 1
    )
    first = reach.min(1).indices
    second = reach.scatter_(1, first[:, None], torch.inf).min(1).indices
    return near[torch.stack((first, second))]


def target_for(labels: Tensor, cells: int) -> Target:
    centres = (torch.arange(cells, device=labels.device) + 0.5) * STRIDE
    rows = torch.stack([two_nearest(table, centres) for table in labels])[:, :, None]
    pill = {
        field: columns(labels)[field].gather(1, rows.flatten(1)).view_as(rows)
        for field in ("x", "y", "w", "xx", "xy", "yy")
    }
    sides = labels.new_tensor((-STRIDE / 4, STRIDE / 4))
    y, x = (torch.cartesian_prod(sides, sides)[:, None] + torch.cartesian_prod(centres, centres)).unbind(-1)
    dx, dy = pill["x"] - x, pill["y"] - y
    beyond_top = functional.relu(1 - FLAT_TOP * torch.rsqrt(dx**2 + dy**2 + 1e-6))
    first, second = squared_reach(pill, dx * beyond_top, dy * beyond_top).clamp(min=1e-6).unbind(1)

    nearest, following = torch.minimum(first, second), torch.maximum(first, second)
    hill = torch.exp(-(nearest / (2 * PEAK_WIDTH**2)).clamp(max=20))
    heat = hill * ((1 - torch.sqrt(nearest / following)) / (1 - 1 / VALLEY_RATIO)).clamp(max=1)
    return Target(torch.where(first <= second, rows[:, 0], rows[:, 1]), heat, hill - heat)
