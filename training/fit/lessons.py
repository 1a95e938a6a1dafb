"""Chooses what to train on. Nearly all pills are easy, so the spots that went wrong come round again."""

import torch
from torch import Tensor

from pool import SIDE, Pool, columns

TILE = 32
TILES = SIDE // TILE
REVISION_SHARE = 0.5
# What is left of a mistake after a crop that did not repeat it.
FADING = 0.6
# A scene's claim halves after this many revisions, so that those which nobody could count drop out.
PATIENCE = 4


class Lessons:
    def __init__(self, pool: Pool) -> None:
        self.pool = pool
        self.mistakes = pool.labels.new_zeros(len(pool.labels), TILES * TILES)
        self.worst, self.worth, self.visits, self.revisions = pool.labels.new_zeros(4, len(pool.labels))

    def welcome(self, scenes: Tensor) -> None:
        for record in (self.mistakes, self.worst, self.visits, self.revisions):
            record[scenes] = 0
        self.worth[scenes] = 0.4 + (columns(self.pool.labels[scenes])["w"] > 0).sum(1).clamp(max=40) / 40

    def choose(self, count: int) -> tuple[Tensor, Tensor, Tensor]:
        """Scenes, the point to crop each around, and whether the network has yet to see it."""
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
        return scenes, torch.where(revised[:, None], mistake, other), unseen

    def note(self, scenes: Tensor, places: Tensor, mistakes: Tensor) -> None:
        """`mistakes` are from 0 to 1, each at a place in its scene."""
        column, row = (places / TILE).long().clamp(0, TILES - 1).unbind(-1)
        tiles = row * TILES + column
        before = self.mistakes[scenes]
        faded = before.scatter(1, tiles, before.gather(1, tiles) * FADING)
        self.mistakes[scenes] = faded.scatter_reduce(1, tiles, mistakes, "amax")
        self.worst[scenes] = self.mistakes[scenes].amax(1)
