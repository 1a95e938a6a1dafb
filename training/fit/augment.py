"""Makes each use of a scene different: mirroring, and what a lens, a sensor and a phone's processing do."""

import math

import torch
from torch import Tensor

from network import UNIT_PIXELS
from pool import columns


def uniform(like: Tensor, low: float, high: float, channels: int = 1) -> Tensor:
    """One draw for each picture of a batch, or for each of its channels."""
    return low + (high - low) * torch.rand(len(like), channels, 1, 1, device=like.device)


def chance(like: Tensor, probability: float, channels: int = 1) -> Tensor:
    return (uniform(like, 0, 1, channels) < probability).float()


def any_mirror(like: Tensor) -> Tensor:
    """For each picture of a batch, one of the eight matrices that map a square onto itself."""
    flips = torch.diag_embed(1 - 2 * chance(like, 0.5, 2).flatten(1))
    return torch.lerp(flips, flips.flip(1), chance(like, 0.5)[..., 0])


def refocus(crops: Tensor, labels: Tensor, zoom: float) -> Tensor:
    """Defocuses, shakes or sharpens half of the batch."""
    chosen, rest = crops.chunk(2)
    # Small pills would vanish under the blur that large ones can take.
    widest = columns(labels[: len(chosen)])["w"].amax(1).view(-1, 1, 1, 1)
    smallness = zoom * torch.where(widest > 0, widest / zoom / UNIT_PIXELS, 1).clamp(0.2, 1)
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
