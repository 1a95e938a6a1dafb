"""What the network should have said about each cell, and how far off it was."""

import torch
from torch import Tensor
from torch.nn import functional

from network import OUTPUTS, STRIDE, UNIT_PIXELS
from pool import MAX_PILLS, columns

# The width of a pill's peak, as a share of its half axes.
PEAK_WIDTH = 0.3


def squared_reach(pill: dict[str, Tensor], dx: Tensor, dy: Tensor) -> Tensor:
    """1 on the pill's ellipse. Empty rows of the label table are far from everywhere."""
    determinant = (pill["xx"] * pill["yy"] - pill["xy"] ** 2).clamp(min=1e-3)
    reach = (pill["yy"] * dx**2 - 2 * pill["xy"] * dx * dy + pill["xx"] * dy**2) / determinant
    return torch.where(pill["w"] > 0, reach, 1e6)


def nearest_pills(labels: Tensor, cells: int) -> Tensor:
    """For each cell, the label of the pill that it belongs to, with the place made relative to the cell."""
    index = torch.arange(cells * cells, device=labels.device)
    x, y = (index % cells + 0.5) * STRIDE, (index // cells + 0.5) * STRIDE
    # Each field is made contiguous, since every cell reads all of it.
    pill = {name: column.contiguous()[:, None] for name, column in columns(labels).items()}
    reach = squared_reach(pill, pill["x"] - x[:, None], pill["y"] - y[:, None])
    # The row rides in the low digits, since a plain minimum is vectorised on a CPU and `argmin` is not.
    keys = (reach.clamp(0, 40) * 1000).floor() * MAX_PILLS + torch.arange(
        MAX_PILLS, device=labels.device
    ).float()
    nearest = keys.amin(-1).long() % MAX_PILLS
    owners = labels.gather(1, nearest[..., None].expand(-1, -1, labels.shape[-1]))
    return torch.cat((owners[..., :2] - torch.stack((x, y), -1), owners[..., 2:]), -1)


def losses(output: Tensor, owners: Tensor) -> Tensor:
    """The errors of the heat map, the geometry and the kinds."""
    said = {name: output[:, index].flatten(1) for index, name in enumerate(OUTPUTS)}
    pill = columns(owners)
    dx, dy = pill["x"], pill["y"]
    # A flat top as wide as a cell gives every pill a full peak wherever its centre falls, so that a
    # peak's height can be read as the chance that there is a pill.
    beyond_top = (1 - 0.6 * STRIDE / torch.sqrt(dx**2 + dy**2 + 1e-6)).clamp(min=0)
    heat = torch.exp(-squared_reach(pill, dx * beyond_top, dy * beyond_top) / (2 * PEAK_WIDTH**2))

    # A pill in a real photo has a loose box and no more. It is known to be there, and to be no half.
    rendered = pill["size"] > 0
    judged = torch.where(rendered | (heat > 0.9) | (heat < 0.02), 1, 0.4)
    entropy = -torch.xlogy(heat, heat) - torch.xlogy(1 - heat, 1 - heat)
    surprise = functional.binary_cross_entropy_with_logits(said["heat"], heat, reduction="none") - entropy
    # Gross errors change a count and small ones on a peak's slopes do not, so gross ones weigh more.
    gross = 0.1 + (said["heat"].detach().sigmoid() - heat).abs()
    # A large pill covers many cells but is still one pill, and tiny ones are only ever measured, not counted.
    area = (pill["w"] * pill["h"]).clamp(min=1)
    per_pill = torch.minimum(52**2 / area, torch.maximum(area, pill["size"] ** 2) / 22**2).clamp(0.12, 1)
    heat_error = surprise * gross * judged * torch.where(heat > 0.01, per_pill, 1)

    near = heat**2 * per_pill
    offset = ((said["dx"] * STRIDE - dx).abs() + (said["dy"] * STRIDE - dy).abs()) / pill["size"].clamp(
        min=20
    )
    geometry = 2 * offset * torch.where(rendered, 1, 0.4)
    for name, field in (("logW", "w"), ("logH", "h"), ("logSize", "size")):
        geometry = (
            geometry + rendered * (said[name] - torch.log(pill[field].clamp(min=1) / UNIT_PIXELS)).abs()
        )

    whole, half, capsule = torch.stack((said["whole"], said["half"], said["capsule"])).log_softmax(0)
    uncut = torch.logaddexp(whole, capsule)
    cut_error = -torch.where(pill["kind"] == 1, half, uncut)
    form_error = (uncut - torch.where(pill["kind"] == 2, capsule, whole)) * rendered * (pill["kind"] != 1)
    legible = ~rendered | (pill["size"] > 15)

    parts = (
        4 * heat_error,
        0.25 * geometry * near * rendered,
        (2.5 * cut_error + 0.15 * form_error) * near * legible,
    )
    # A photo of three pills must be as right as one of three hundred, though it has far fewer to learn from.
    sparse = torch.sqrt(0.05 / heat.mean(1, keepdim=True).clamp(min=0.007)).clamp(min=0.8)
    return torch.stack([(part * sparse).mean() for part in parts]) * 100
