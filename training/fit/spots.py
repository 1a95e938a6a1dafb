"""Chooses what the inspector trains on: the finder's candidates, above all those that it judged badly."""

import math

import torch
from torch import Tensor
from torch.nn import functional

from augment import any_mirror, uniform
from crop import Framing, labels_in
from loss import are_peaks, judge
from network import HEATS, OUTPUTS, STRIDE, UNIT_PIXELS, Weights, run
from pool import SIDE, Pool, columns

# As in counting/inspection.ts.
WINDOW = 128
PILL_PIXELS = 50
# Only the middle of a window is read. The rest teaches a little too.
FOCUS_PIXELS = (32, 48)
RIM_WEIGHT = 0.1

SPOTS = 32
WEAKEST = 0.05
# Beyond these sizes in its scene, a spot would be too soft or too jagged in its window.
SIZES = (20, 80)
# A spot nearer than this many of its sizes to a scene's edge is hard only for being cut off.
FROM_EDGE = 0.65
# The claim that a scene's spots share when nobody gets them wrong, beside 1 for one that is surely misjudged.
# With less, a plain tablet that lies alone comes up so seldom that it is taken for a bottle cap.
EASY = 0.12
# The finder knows the real photos by heart, so their pills would otherwise never come up.
REAL_HARDNESS = 0.35
# A spot's claim halves after this many visits, so that those which nobody could judge drop out.
PATIENCE = 7


class Spots:
    crops: tuple[int, ...] = (WINDOW,)
    zoom = PILL_PIXELS / UNIT_PIXELS

    def __init__(self, pool: Pool, finder: Weights) -> None:
        self.pool = pool
        self.finder = [each.to(pool.labels.device) for each in finder]
        self.places = pool.labels.new_zeros(len(pool.labels), SPOTS, 2)
        self.size, self.hardness, self.visits, self.claims = torch.zeros_like(self.places[..., 0]).repeat(
            4, 1, 1
        )
        self.scene_claims = pool.labels.new_zeros(len(pool.labels))
        along = (torch.arange(WINDOW // STRIDE, device=pool.labels.device) + 0.5) * STRIDE - WINDOW / 2
        near, far = FOCUS_PIXELS
        self.focus: Tensor | float = (
            ((far - along.hypot(along[:, None])) / (far - near)).clamp(RIM_WEIGHT, 1).flatten()
        )

    @torch.no_grad()
    def survey(self, scene: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """The place, size and hardness of each candidate that the finder sees in a scene."""
        pill = columns(self.pool.labels[scene][0])
        present = pill["w"] > 0
        is_real = bool(present.any() and not pill["size"].any())
        sizes = (pill["w"] / 1.2 if is_real else pill["size"])[present]
        typical = sizes.median().item() if len(sizes) else 24 + 40 * torch.rand(()).item()
        side = 32 * min(12, max(4, round(SIDE * UNIT_PIXELS / typical / 32)))
        picture = self.pool.pictures[scene].permute(0, 3, 1, 2)
        output = run(
            self.finder, functional.interpolate(picture.float(), side, mode="bilinear", antialias=True)
        )
        pitch, cells = SIDE / side, side // STRIDE
        whole = Framing(scene, output.new_full((1, 2), SIDE / 2), torch.eye(2).to(output)[None] * pitch)
        mistakes = judge(output, labels_in(self.pool, whole, side)).mistakes[0]

        said = output.flatten(2)
        heats = said[:, : len(HEATS)].sigmoid()
        score = (heats * are_peaks(heats, cells)).amax(1)[0]
        size = said[0, OUTPUTS.index("logSize")].exp() * UNIT_PIXELS * pitch
        # A pill that was missed altogether shows in the window of the one beside it.
        nearby = functional.max_pool2d(mistakes.amax(0).view(1, cells, cells), 7, 1, 3).flatten()
        hardness = torch.maximum(nearby, torch.minimum(score, 1 - score)).clamp(min=REAL_HARDNESS * is_real)
        # What looks much like a pill in a real photo, and has no label, is usually a pill.
        unlabelled = is_real & (mistakes[1] > 0) & (score > 0.6)
        cell = torch.arange(cells**2, device=score.device)
        places = (torch.stack((cell % cells, cell // cells), 1) + 0.5) * STRIDE * pitch
        in_view = torch.minimum(places, SIDE - places).amin(1) > FROM_EDGE * size
        found = ((score > WEAKEST) & (size == size.clamp(*SIZES)) & in_view & ~unlabelled).nonzero()[:, 0]
        found = found[hardness[found].argsort(descending=True)[:SPOTS]]
        return places[found], size[found], hardness[found]

    def welcome(self, scenes: Tensor) -> None:
        for scene in scenes:
            places, size, hardness = self.survey(scene[None])
            for record, found in ((self.places, places), (self.size, size), (self.hardness, hardness)):
                record[scene, : len(found)] = found
                record[scene, len(found) :] = 0
        self.visits[scenes] = 0
        self.reckon(scenes)

    def reckon(self, scenes: Tensor) -> None:
        present = self.size[scenes] > 0
        claims = self.hardness[scenes] ** 2 + EASY / (1 + present.sum(1, keepdim=True))
        self.claims[scenes] = present * claims / (1 + (self.visits[scenes] / PATIENCE) ** 2)
        # A scene with thirty hard spots holds one lesson many times over.
        self.scene_claims[scenes] = self.claims[scenes].sum(1) ** 0.7

    def choose(self, count: int, size: int) -> tuple[Framing, Tensor]:
        """The windows, and whether the network has yet to see each one's scene."""
        scenes = self.scene_claims.multinomial(count, True)
        spots = (self.claims[scenes] + 1e-12).multinomial(1)[:, 0]
        unseen = self.visits[scenes].sum(1) == 0
        pitch = (self.size[scenes, spots].clamp(*SIZES) / PILL_PIXELS)[:, None, None, None]
        pitch = pitch * torch.exp(uniform(pitch, -0.15, 0.15) + uniform(pitch, -0.05, 0.05, 2))
        turn = uniform(pitch, 0, 2 * math.pi).flatten()
        turning = torch.stack((turn.cos(), -turn.sin(), turn.sin(), turn.cos()), 1).view(-1, 2, 2)
        middles = self.places[scenes, spots] + (pitch * uniform(pitch, -5, 5, 2)).flatten(1)
        return Framing(scenes, middles, turning @ (any_mirror(pitch) * pitch[..., 0])), unseen

    def note(self, framing: Framing, mistakes: Tensor) -> None:
        scenes = framing.scenes
        spots = (self.places[scenes] - framing.middles[:, None]).norm(dim=2).argmin(1)
        self.hardness[scenes, spots] = self.hardness[scenes, spots].lerp(mistakes.amax(1), 0.5)
        self.visits[scenes, spots] += 1
        self.reckon(scenes)
