"""Chooses what the finder trains on. Nearly all pills are easy, so its mistakes come round again."""

import math

import torch
from torch import Tensor

from augment import any_mirror, chance, uniform
from crop import Framing, places_in
from network import STRIDE
from pool import SIDE, Pool, columns

TILE = 32
TILES = SIDE // TILE
REVISION_SHARE = 0.5
# What is left of a mistake after a crop that did not repeat it.
FADING = 0.6
# A scene's claim halves after this many revisions, so that those which nobody could count drop out.
PATIENCE = 4


def framed(scenes: Tensor, aims: Tensor, size: int) -> Framing:
    """Crops that hold `aims`. Half of them keep to whole pixels, since resampling softens."""
    pitch = torch.exp(chance(aims, 0.5) * (uniform(aims, -0.14, 0.14) + uniform(aims, -0.08, 0.08, 2)))
    slack = (SIDE - size * pitch) / 2
    shift = aims[..., None, None] - SIDE / 2 + (size / 2 - 44) * uniform(aims, -1, 1, 2)
    middles = SIDE / 2 + shift.clamp(-slack, slack).trunc().flatten(1)
    return Framing(scenes, middles, any_mirror(aims) * pitch[..., 0])


class Lessons:
    # Small crops hold more mistakes for their cost. But a network that sees no others comes to rely on their
    # borders, and loses confidence on whole photos.
    crops: tuple[int, ...] = (256, 128, 160, 128, 192, 160)
    zoom = 1.0
    focus: Tensor | float = 1

    def __init__(self, pool: Pool) -> None:
        self.pool = pool
        self.mistakes = pool.labels.new_zeros(len(pool.labels), TILES * TILES)
        self.worst, self.worth, self.visits, self.revisions = pool.labels.new_zeros(4, len(pool.labels))

    def welcome(self, scenes: Tensor) -> None:
        for record in (self.mistakes, self.worst, self.visits, self.revisions):
            record[scenes] = 0
        self.worth[scenes] = 0.4 + (columns(self.pool.labels[scenes])["w"] > 0).sum(1).clamp(max=40) / 40

    def choose(self, count: int, size: int) -> tuple[Framing, Tensor]:
        """The crops, and whether the network has yet to see each one's scene."""
        revised = torch.rand(count, device=self.worth.device) < REVISION_SHARE
        hard = (self.worth > 0) * (self.worst**2 + 1e-6) / (1 + (self.revisions / PATIENCE) ** 2)
        new = (self.worth / (1 + self.visits)) ** 3
        scenes = torch.where(revised, hard.multinomial(count, True), new.multinomial(count, True))
        unseen = self.visits[scenes] + self.revisions[scenes] == 0
        self.revisions[scenes] += revised
        self.visits[scenes] += ~revised

        tile = (self.mistakes[scenes] ** 2 + 1e-6).multinomial(1)
        mistake = (torch.cat((tile % TILES, tile // TILES), 1) + 0.5) * TILE
        # Most other crops are drawn to a pill, since bare ground has less to teach.
        labels = self.pool.labels[scenes]
        present = columns(labels)["w"] > 0
        pill = labels[..., :2].gather(1, (present + 1e-9).multinomial(1)[..., None].expand(-1, 1, 2))[:, 0]
        to_pill = present[:, :1] & (torch.rand_like(pill[:, :1]) < 0.7)
        other = torch.where(to_pill, pill, SIDE * torch.rand_like(pill))
        return framed(scenes, torch.where(revised[:, None], mistake, other), size), unseen

    def note(self, framing: Framing, mistakes: Tensor) -> None:
        """`mistakes` are from 0 to 1, by crop and cell."""
        scenes = framing.scenes
        places = places_in(framing, STRIDE * math.isqrt(mistakes.shape[1]), STRIDE).flatten(1, 2)
        column, row = (places / TILE).long().clamp(0, TILES - 1).unbind(-1)
        tiles = row * TILES + column
        before = self.mistakes[scenes]
        faded = before.scatter(1, tiles, before.gather(1, tiles) * FADING)
        self.mistakes[scenes] = faded.scatter_reduce(1, tiles, mistakes, "amax")
        self.worst[scenes] = self.mistakes[scenes].amax(1)
