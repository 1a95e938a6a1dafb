"""What the network should have said about each cell, and how far off it was."""

from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

from network import OUTPUTS, STRIDE, UNIT_PIXELS
from pool import columns

# The width of a pill's peak, as a share of its half axes.
PEAK_WIDTH = 0.3
# Pills of other sizes are met only while measuring, or as strays.
COUNTED_PIXELS = (18, 50)


def squared_reach(pill: dict[str, Tensor], dx: Tensor, dy: Tensor) -> Tensor:
    """1 on the pill's ellipse. Empty rows of the label table are far from everywhere."""
    determinant = (pill["xx"] * pill["yy"] - pill["xy"] ** 2).clamp(min=1e-3)
    reach = (pill["yy"] * dx**2 - 2 * pill["xy"] * dx * dy + pill["xx"] * dy**2) / determinant
    return torch.where(pill["w"] > 0, reach, 1e6)


def nearest_pills(labels: Tensor, cells: int) -> tuple[Tensor, Tensor]:
    """For each cell, the row of the pill that it belongs to, and its label with the place made relative."""
    centres = (torch.arange(cells, device=labels.device) + 0.5) * STRIDE
    rows = []
    for table in labels:
        pill = columns(table)
        outside = (table[:, :2] - cells * STRIDE / 2).abs().amax(1) - cells * STRIDE / 2
        in_view = (pill["w"] > 0) & (outside < (pill["w"] + pill["h"]) / 4)
        # The first row stands in where there is no pill.
        in_view[0] = True
        near = in_view.nonzero()[:, 0]
        pill = columns(table[near].T.contiguous().T)
        reach = squared_reach(pill, pill["x"] - centres[:, None], pill["y"] - centres[:, None, None])
        rows.append(near[reach.min(-1).indices.flatten()])
    nearest = torch.stack(rows)
    owners = labels.gather(1, nearest[..., None].expand(-1, -1, labels.shape[-1]))
    owners[..., :2] -= torch.cartesian_prod(centres, centres).flip(1)
    return nearest, owners


def in_heap(table: Tensor) -> Tensor:
    """Which pills of a table hide a good part of another, or are so hidden themselves."""
    pill = columns(table)
    under = columns(table[pill["covered"] > 0.2][:, None])
    dx, dy = pill["x"] - under["x"], pill["y"] - under["y"]
    # How far the two reach towards each other, as a share of the way between their centres.
    shares = squared_reach(pill, dx, dy).rsqrt() + squared_reach(under, dx, dy).rsqrt()
    return (shares > 1.15).any(0)


class Verdict(NamedTuple):
    loss: Tensor
    # For each cell, from 0 to 1: how surely a pill was missed, invented or taken for the wrong kind.
    mistakes: Tensor
    # Marks one cell of each pill that those could have been made on.
    pills: Tensor
    # For each crop, from 0 to 1: how near it is to being counted exactly.
    promise: Tensor


def judge(output: Tensor, labels: Tensor) -> Verdict:
    cells = output.shape[-1]
    said = dict(zip(OUTPUTS, output.contiguous().flatten(2).unbind(1), strict=True))
    nearest, owners = nearest_pills(labels, cells)
    pill = {name: column.contiguous() for name, column in columns(owners).items()}
    dx, dy = pill["x"], pill["y"]
    # A flat top as wide as a cell gives every pill a full peak wherever its centre falls.
    beyond_top = (1 - 0.6 * STRIDE / torch.sqrt(dx**2 + dy**2 + 1e-6)).clamp(min=0)
    slope = squared_reach(pill, dx * beyond_top, dy * beyond_top) / (2 * PEAK_WIDTH**2)
    heat = torch.exp(-slope.clamp(max=20))

    # A pill in a real photo has a loose box and no more. It is known to be there, and to be no half.
    real = (pill["w"] > 0) & (pill["size"] == 0)
    rendered = pill["size"] > 0
    judged = torch.where(rendered | (heat > 0.9) | (heat < 0.02), 1, 0.4)
    surprise = functional.binary_cross_entropy_with_logits(said["heat"], heat, reduction="none")
    score = said["heat"].detach().sigmoid()
    # Gross errors change a count and small ones on a peak's slopes do not, so gross ones weigh more.
    gross = 0.1 + (score - heat).abs()
    # A large pill covers many cells but is still one pill, and tiny ones are only ever measured, not counted.
    area = (pill["w"] * pill["h"]).clamp(min=1)
    large_enough = (torch.maximum(area, pill["size"] ** 2) / 19**2).clamp(0.12, 1)
    per_pill = torch.minimum(52**2 / area, large_enough).clamp(min=0.12)
    heat_error = surprise * gross * judged * torch.where(heat > 0.01, per_pill, 1)

    # Counting reads only the peaks, so each pill's highest cell and each stray peak is judged by itself.
    own_score = torch.where(heat > 0.55, score, -1)
    highest = torch.zeros_like(labels[..., 0]).scatter_reduce(1, nearest, own_score, "amax")
    inner = functional.pad(score.new_ones(cells - 4, cells - 4), (2, 2, 2, 2)).flatten()
    top = (own_score == highest.gather(1, nearest)) * inner
    around = functional.max_pool2d(score.view(-1, cells, cells), 3, 1, 1).flatten(1)
    # The makers of the real photos left some pills unlabelled.
    stray = ((score == around) & (heat < 0.4)) * inner * torch.where(real, 0.3, 1)
    # Where a large pill runs out of the crop, its centre is a guess.
    stray = stray * torch.where(heat > 0.001, per_pill, 1)
    peak_error = (
        functional.softplus(-said["heat"]) * top * per_pill**2 + functional.softplus(said["heat"]) * stray
    )

    # A peak may form off centre, so the whole of a pill is asked about it.
    near = (heat**2 + 0.1 * (slope < 2.5)) * per_pill
    offset = (said["dx"] * STRIDE - dx).abs() + (said["dy"] * STRIDE - dy).abs()
    geometry = 2 * offset / pill["size"].clamp(min=20)
    for name, field in (("logW", "w"), ("logH", "h"), ("logSize", "size")):
        geometry = geometry + (said[name] - torch.log(pill[field].clamp(min=1) / UNIT_PIXELS)).abs()

    whole, half, capsule = torch.stack((said["whole"], said["half"], said["capsule"])).log_softmax(0)
    uncut = torch.logaddexp(whole, capsule)
    cut_error = -torch.where(pill["kind"] == 1, half, uncut)
    form_error = (uncut - torch.where(pill["kind"] == 2, capsule, whole)) * rendered * (pill["kind"] != 1)
    legible = ~rendered | (pill["size"] > 15)

    heaped = torch.stack([in_heap(table) for table in labels]).gather(1, nearest).float()
    heap_error = functional.binary_cross_entropy_with_logits(said["heaped"], heaped, reduction="none")

    error = (
        4 * heat_error
        + 5 * peak_error
        + 0.25 * geometry * near * rendered
        + (3 * cut_error + 0.15 * form_error + 0.6 * heap_error * rendered) * near * legible
    )
    # A photo of three pills must be as right as one of three hundred, though it has far fewer to learn from.
    sparse = torch.sqrt(0.05 / heat.mean(1, keepdim=True).clamp(min=0.012)).clamp(min=0.7)
    counted = ~rendered | (pill["size"] == pill["size"].clamp(*COUNTED_PIXELS))
    fair = top * counted * (pill["covered"] < 0.6)
    invented = score * stray * (counted | (heat < 0.001))
    mistakes = torch.stack(((1 - score) * fair, invented, (1 - (-cut_error.detach()).exp()) * fair), 1)
    # Mending a photo's only mistake makes it right. Mending one of thirty does not, and is seldom possible.
    # Marks on bare ground are the exception: a pattern that gives many is as easy to unlearn as one.
    among_pills = (mistakes**2 * (heat > 1e-6)[:, None]).sum((1, 2))
    promise = 1 / (1 + (among_pills[:, None] - 1).clamp(min=0) / 4)
    return Verdict((error * sparse * promise).mean() * 100, mistakes, fair, promise)
