"""Trains one network for a set time and writes its weights. Run it from the repository's root."""

import argparse
import itertools
import os
import shlex
import time
from collections import deque
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from pathlib import Path

import torch
from torch import Tensor

import weights as files
from augment import recolour, refocus
from crop import crop
from lessons import Lessons
from loss import judge
from network import Weights, run
from optimiser import Optimiser
from pool import RECORD, Pool
from spots import Spots
from start import mean_inputs, random_weights

ON_GPU = torch.cuda.is_available()
CORES = os.cpu_count() or 1
FULL_CROP = 256
NETWORKS = ("finder", "inspector")
BATCHES_IN_A_STEP = 1 if ON_GPU else 3
# A share of the training time.
WARM_UP = 0.01
# What is saved is a running mean of about this many steps' weights.
AVERAGED_STEPS = 300
REPORT_SECONDS = 120
SEEDS_PER_RENDERER = 1_000_000


def arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=NETWORKS)
    parser.add_argument("--seconds", type=float, required=True, help="wall-clock time, set-up included")
    parser.add_argument(
        "--round", type=int, required=True, choices=range(1, 41), help="picks the scenes' seeds"
    )
    parser.add_argument("--photos", help="a folder of labelled real photos to mix in")
    parser.add_argument(
        "--start", choices=(*NETWORKS, "noise"), help="whose weights to start from, if not its own"
    )
    parser.add_argument("--rate", type=float, default=0.003)
    parser.add_argument("--batch", type=int, default=128 if ON_GPU else 4, help="in full crops")
    parser.add_argument(
        "--pool", type=int, default=120_000 if ON_GPU else 10_000, help="scenes kept, 0.3 MB each"
    )
    parser.add_argument("--threads", type=int, default=1 if ON_GPU else CORES)
    parser.add_argument("--renderers", type=int, default=max(1, CORES - 2 if ON_GPU else CORES // 4))
    parser.add_argument("--renderer", default="node --import tsx training/streamScenes.ts")
    parser.add_argument("--folder", type=Path, default=files.MODEL_FOLDER, help="where the weights are")
    return parser.parse_args()


def study(optimiser: Optimiser, lessons: Lessons | Spots, size: int, batch: int) -> tuple[Weights, Tensor]:
    """One batch's gradients, and a tally of its unseen scenes: pills, then each sort of mistake."""
    framing, unseen = lessons.choose(batch * FULL_CROP**2 // size**2, size)
    crops, labels = crop(lessons.pool, framing, size)
    levels = recolour(refocus(crops, labels, lessons.zoom))
    weights = [each.detach().requires_grad_() for each in optimiser.weights]
    with torch.autocast("cuda", torch.bfloat16, enabled=ON_GPU):
        output = run(weights, levels)
    loss, mistakes, pills, promise = judge(output, labels, lessons.zoom, lessons.focus)
    lessons.note(framing, mistakes.amax(1) * promise)
    tally = torch.cat((pills[unseen].sum()[None], (mistakes[unseen] > 0.5).sum((0, 2))))
    return list(torch.autograd.grad(loss, weights)), tally


def starting_point(lessons: Lessons | Spots, path: Path | None) -> Optimiser:
    levels = recolour(crop(lessons.pool, lessons.choose(128, 128)[0], 128)[0])
    weights = [each.to(levels.device) for each in files.load(path)] if path else random_weights(levels)
    return Optimiser(weights, mean_inputs(weights, levels))


def train(options: argparse.Namespace, pool: Pool, threads: ThreadPoolExecutor, deadline: float) -> Weights:
    paths = {network: files.path_of(network, options.folder) for network in NETWORKS}
    lessons = Lessons(pool) if options.network == "finder" else Spots(pool, files.load(paths["finder"]))
    lessons.welcome(pool.take_arrivals(at_least=128))
    optimiser = starting_point(lessons, paths.get(options.start or options.network))
    averaged = [each.detach().clone() for each in optimiser.weights]

    # Batches run ahead on weights that may be a step old, so that no core waits for another.
    batches = (
        threads.submit(study, optimiser, lessons, size, options.batch)
        for size in itertools.cycle(lessons.crops)
    )
    pending = deque(itertools.islice(batches, options.threads + 1))
    start = reported = time.monotonic()
    steps, tally = 0, pool.labels.new_zeros(4)
    while (now := time.monotonic()) < deadline:
        lessons.welcome(pool.take_arrivals())
        finished = []
        for _ in range(BATCHES_IN_A_STEP):
            pending.append(next(batches))
            gradients, counts = pending.popleft().result()
            finished.append(gradients)
            tally += counts
        progress = (now - start) / (deadline - start)
        rate = options.rate * min(progress / WARM_UP, 1 - progress)
        optimiser.step([torch.stack(each).mean(0) for each in zip(*finished, strict=True)], rate)
        for mean, latest in zip(averaged, optimiser.weights, strict=True):
            mean.lerp_(latest.detach(), 1 / AVERAGED_STEPS)
        steps += 1
        if now > reported + REPORT_SECONDS:
            missed, invented, mistaken = (1000 * tally[1:] / tally[0]).tolist()
            print(
                f"{deadline - now:.0f} s left, {steps} steps, {pool.received} scenes. In 1,000 unseen pills:",
                f"{missed:.1f} missed, {invented:.1f} invented, {mistaken:.1f} of the wrong kind.",
                flush=True,
            )
            files.save(averaged, paths[options.network])
            reported, tally = now, torch.zeros_like(tally)
    print(f"Trained for {steps} steps on {pool.received} scenes.")
    return averaged


def main() -> None:
    options = arguments()
    deadline = time.monotonic() + options.seconds
    torch.manual_seed(options.round)
    torch.backends.cudnn.benchmark = True
    # The maps are too small to share out well, so each thread takes batches of its own.
    torch.set_num_threads(1)

    first_seed = RECORD["firstTrainingSeed"] * options.round
    photos = [options.photos] if options.photos else []
    commands = [
        [
            *shlex.split(options.renderer),
            options.network,
            str(first_seed + index * SEEDS_PER_RENDERER),
            *photos,
        ]
        for index in range(options.renderers)
    ]
    with (
        closing(Pool(options.pool, torch.device("cuda" if ON_GPU else "cpu"), commands)) as pool,
        ThreadPoolExecutor(options.threads, initializer=torch.set_num_threads, initargs=(1,)) as threads,
    ):
        weights = train(options, pool, threads, deadline)
    files.save(weights, files.path_of(options.network, options.folder))
    # The kernel runs the rounded weights, so those are what it is held to.
    files.save_probe(files.load(files.path_of("finder", options.folder)), options.folder)


if __name__ == "__main__":
    main()
