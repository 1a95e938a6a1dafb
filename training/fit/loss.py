"""How far the network was from what it should have said."""

from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

from network import HEATS, OUTPUTS, UNIT_PIXELS
from pool import columns
from targets import target_for

# Pills of other sizes are met only while measuring, or as strays.
COUNTED_PIXELS = (18, 50)


class Verdict(NamedTuple):
    loss: Tensor
    # For each cell, from 0 to 1: how surely a pill was missed, invented or taken for the wrong kind.
    mistakes: Tensor
    # Marks one cell of each pill that those could have been made on.
    pills: Tensor
    # For each crop, from 0 to 1: how near it is to being counted exactly.
    promise: Tensor


def are_peaks(score: Tensor, cells: int) -> Tensor:
    """Which quarters are the highest within two of them, as counting/heatMap.ts asks."""
    fine = functional.pad(functional.pixel_shuffle(score.unflatten(2, (cells, cells)), 2), (2, 2, 2, 2))
    for axis in (2, 3):
        fine = torch.stack(fine.unfold(axis, 5, 1).unbind(-1)).amax(0)
    return score == functional.pixel_unshuffle(fine, 2).flatten(2)


def judge(output: Tensor, labels: Tensor, zoom: float = 1, focus: Tensor | float = 1) -> Verdict:
    """`zoom` is the pills' intended size beside the finder's. `focus` weighs each cell."""
    cells = output.shape[-1]
    channels = output.contiguous().flatten(2)
    said, said_heat = dict(zip(OUTPUTS, channels.unbind(1), strict=True)), channels[:, : len(HEATS)]
    rows, heat, valley = target_for(labels, cells)
    table = columns(labels)

    def spread(column: Tensor, over: Tensor = rows) -> Tensor:
        return column.gather(1, over.flatten(1)).view_as(over)

    # A pill in a real photo has a loose box and no more. It is known to be there, and to be no half.
    real = spread((table["w"] > 0) & (table["size"] == 0))
    judged = torch.where(real & (heat < 0.9) & (heat > 0.02), 0.4, 1 + 3 * valley)
    surprise = functional.binary_cross_entropy_with_logits(said_heat, heat, reduction="none")
    score = said_heat.detach().sigmoid()
    # Gross errors change a count and small ones on a peak's slopes do not, so gross ones weigh more.
    gross = 0.1 + (score - heat).abs()
    # A large pill covers many cells but is still one pill, and tiny ones are only ever measured, not counted.
    area = (table["w"] * table["h"] / zoom**2).clamp(min=1)
    large_enough = (torch.maximum(area, (table["size"] / zoom) ** 2) / 19**2).clamp(0.12, 1)
    per_pill = spread(torch.minimum(52**2 / area, large_enough).clamp(min=0.12))
    on_pill = heat + valley > 0.001
    weight = torch.where(on_pill, per_pill, 1)
    heat_error = (surprise * (gross * judged * weight)).mean(1)

    # Counting reads only the peaks, so each pill's highest quarter and each stray peak is judged by itself.
    own_score = torch.where(heat > 0.55, score, -1)
    highest = torch.zeros_like(area).scatter_reduce(1, rows.flatten(1), own_score.flatten(1), "amax")
    inner = functional.pad(score.new_ones(cells - 4, cells - 4), (2, 2, 2, 2)).flatten()
    top = (own_score == spread(highest)) * inner
    # The makers of the real photos left some pills unlabelled.
    stray = (are_peaks(score, cells) & (heat < 0.35)) * inner * torch.where(real, 0.3, 1) * weight
    peak_weight = top * per_pill**2 + stray
    peak_error = functional.binary_cross_entropy_with_logits(said_heat, top, peak_weight, reduction="none")

    # The rest is said once for a cell, about the pill that has its hottest quarter.
    hottest, quarter = heat.max(1, keepdim=True)
    owner = rows.gather(1, quarter)[:, 0]
    pill = {field: spread(table[field], owner) for field in ("w", "h", "size", "kind", "covered", "heaped")}
    rendered = pill["size"] > 0
    # A peak may form off centre, so the whole of a pill is asked about it.
    near = ((hottest**2 + 0.1 * (hottest > 0.08)) * per_pill.gather(1, quarter))[:, 0]
    geometry = sum(
        (said[name] - torch.log(pill[field].clamp(min=1) / UNIT_PIXELS)).abs()
        for name, field in (("logW", "w"), ("logH", "h"), ("logSize", "size"))
    )

    whole, half, capsule = torch.stack((said["whole"], said["half"], said["capsule"])).log_softmax(0)
    uncut = torch.logaddexp(whole, capsule)
    cut_error = -torch.where(pill["kind"] == 1, half, uncut)
    form_error = (uncut - torch.where(pill["kind"] == 2, capsule, whole)) * rendered * (pill["kind"] != 1)
    legible = ~rendered | (pill["size"] > 15)
    heap_error = functional.binary_cross_entropy_with_logits(said["heaped"], pill["heaped"], reduction="none")

    error = (
        4 * heat_error
        + 5 * zoom**2 * peak_error.sum(1)
        + 0.25 * geometry * near * rendered
        + (3 * cut_error + 0.15 * form_error + 0.6 * heap_error * rendered) * near * legible
    )
    # A photo of three pills must be as right as one of three hundred, though it has far fewer to learn from.
    sparse = torch.sqrt(0.04 / heat.mean((1, 2))[:, None].clamp(min=0.01)).clamp(min=0.7)
    size = pill["size"] / zoom
    counted = (~rendered | (size == size.clamp(*COUNTED_PIXELS)))[:, None]
    fair = top * counted * (pill["covered"] < 0.75)[:, None]
    missed, invented = ((1 - score) * fair).amax(1), (score * stray * (counted | ~on_pill)).amax(1)
    mistakes = torch.stack((missed, invented, (1 - (-cut_error.detach()).exp()) * fair.amax(1)), 1) * focus
    # Mending a photo's only mistake makes it right. Mending one of thirty does not, and is seldom possible.
    # Marks on bare ground are the exception: a pattern that gives many is as easy to unlearn as one.
    among_pills = (mistakes**2 * (hottest > 1e-6)).sum((1, 2))
    promise = 1 / (1 + (among_pills[:, None] - 1).clamp(min=0) / 4)
    return Verdict((error * focus * sparse * promise).mean() * 100, mistakes, fair.amax(1) * focus, promise)
