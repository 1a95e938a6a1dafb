"""Makes each use of a scene different: the crop, then what a lens, a sensor and a phone's processing do."""

import math

import torch
from torch import Tensor
from torch.nn import functional

from network import UNIT_PIXELS
from pool import FIELDS, SIDE, columns


def uniform(like: Tensor, low: float, high: float, channels: int = 1) -> Tensor:
    """One draw for each picture of a batch, or for each of its channels."""
    return low + (high - low) * torch.rand(len(like), channels, 1, 1, device=like.device)


def chance(like: Tensor, probability: float) -> Tensor:
    return (uniform(like, 0, 1) < probability).float()


def crop(pictures: Tensor, labels: Tensor, aims: Tensor, size: int) -> tuple[Tensor, Tensor, Tensor]:
    """Crops that hold `aims`, their labels, and where in its scene each of their pixels came from.

    Half of the crops keep to whole pixels, since resampling softens and real input is often sharp.
    """
    resampled = chance(pictures, 0.5)
    zoom = torch.exp(resampled * (uniform(pictures, -0.14, 0.14) + uniform(pictures, -0.08, 0.08, 2)))
    slack = (SIDE - size * zoom) / 2
    shift = aims[..., None, None] - SIDE / 2 + (size / 2 - 44) * uniform(pictures, -1, 1, 2)
    middle = (SIDE / 2 + shift.clamp(-slack, slack).trunc())[..., 0]
    step = (zoom * torch.where(uniform(pictures, 0, 1, 2) < 0.5, -1, 1))[..., 0]
    turned = chance(pictures, 0.5)[:, 0, 0] > 0

    along = (middle + step * (torch.arange(size, device=pictures.device) + 0.5 - size / 2)) * 2 / SIDE - 1
    grid = torch.stack(torch.broadcast_tensors(along[:, 0, None, :], along[:, 1, :, None]), -1)
    grid = torch.where(turned[..., None, None], grid.transpose(1, 2), grid)
    source = pictures.permute(0, 3, 1, 2).float() / 255
    crops = functional.grid_sample(source, grid, padding_mode="border", align_corners=False)

    pill = columns(labels)
    for axis, (place, extent, moment) in enumerate((("x", "w", "xx"), ("y", "h", "yy"))):
        pill[place] = (pill[place] - middle[:, axis]) / step[:, axis] + size / 2
        pill[extent] = pill[extent] / step[:, axis].abs()
        pill[moment] = pill[moment] / step[:, axis] ** 2
    area = step[:, 0] * step[:, 1]
    pill["xy"] = pill["xy"] / area
    pill["size"] = pill["size"] / area.abs().sqrt()
    for one, other in (("x", "y"), ("w", "h"), ("xx", "yy")):
        pill[one], pill[other] = (
            torch.where(turned, pill[other], pill[one]),
            torch.where(turned, pill[one], pill[other]),
        )
    return crops, torch.stack([pill[field] for field in FIELDS], -1), (grid + 1) * (SIDE / 2)


def refocus(crops: Tensor, labels: Tensor) -> Tensor:
    """Defocuses, shakes or sharpens half of the batch."""
    chosen, rest = crops.chunk(2)
    # Small pills would vanish under the blur that large ones can take.
    smallness = (columns(labels[: len(chosen)])["w"].amax(1) / UNIT_PIXELS).clamp(0.2, 1).view(-1, 1, 1, 1)
    defocus = smallness * (uniform(chosen, 0, 0.9) + chance(chosen, 0.1) * uniform(chosen, 0, 2.2))
    shake = smallness * chance(chosen, 0.06) * uniform(chosen, 0, 9)
    bearing = uniform(chosen, 0, math.pi)
    sharpening = chance(chosen, 0.5) * uniform(chosen, 0, 1.3) * (defocus < 0.9)

    across = torch.fft.rfftfreq(crops.shape[-1], device=crops.device)[None, :]
    down = torch.fft.fftfreq(crops.shape[-1], device=crops.device)[:, None]
    falloff = -2 * math.pi**2 * (across**2 + down**2)
    phase = math.pi * shake * (across * bearing.cos() + down * bearing.sin()).abs() + 1e-6
    response = torch.exp(falloff * defocus**2) * phase.sin() / phase
    response = response * (1 + sharpening * (1 - torch.exp(falloff * uniform(chosen, 0.7, 3) ** 2)))
    filtered = torch.fft.irfft2(torch.fft.rfft2(chosen) * response)
    return torch.cat((filtered, rest))


def recolour(crops: Tensor) -> Tensor:
    """Gives whole grey levels of 0 to 255."""
    # Hue and saturation are worked out on the three primaries, and applied to the pixels in one product.
    mixing = torch.eye(3, device=crops.device).expand(len(crops), 3, 3)[..., None]
    mixing = torch.lerp(mixing, mixing.flip(1), chance(crops, 0.12))
    mixing = torch.lerp(mixing, mixing.roll(1, 1), chance(crops, 0.2) * uniform(crops, 0, 1))
    grey = 0.3 * mixing[:, :1] + 0.59 * mixing[:, 1:2] + 0.11 * mixing[:, 2:]
    mixing = grey + (mixing - grey) * uniform(crops, 0.6, 1.35) * chance(crops, 0.94)
    crops = (mixing[..., 0] @ crops.flatten(2)).view_as(crops)

    crops.clamp_(1e-4, 1).log_().mul_(torch.exp(uniform(crops, -0.3, 0.35))).exp_()
    gain = torch.exp(uniform(crops, -0.2, 0.2) + uniform(crops, -0.06, 0.06, 3))
    haze = chance(crops, 0.12) * uniform(crops, 0, 0.5)
    crops.mul_(gain * (1 - haze)).add_(haze * uniform(crops, 0, 0.7))
    grain = torch.randn_like(crops[:1, :1]) + torch.randn_like(crops[:1]) * 0.7 * torch.rand(())
    return crops.addcmul_(grain, 0.02 * uniform(crops, 0, 1) ** 5).clamp_(0, 1).mul_(255).round_()
