"""Trains the pill counter for a set time and writes its weights. Run it from the repository's root."""

import argparse
import itertools
import os
import shlex
import time
from collections.abc import Callable
from contextlib import closing
from pathlib import Path

import torch
from torch import Tensor

import weights
from augment import crop, recolour, refocus
from loss import losses, nearest_pills
from network import STRIDE, Network
from optimiser import Optimiser
from pool import RECORD, Pool

ON_GPU = torch.cuda.is_available()
STEPS_BETWEEN_CHECKS = 20 if ON_GPU else 2
# A CPU's batches are small, so some hold more and smaller crops. A network that sees only small crops
# comes to rely on their borders, and loses confidence on whole photos.
FULL_CROP = 256
CROPS = (FULL_CROP,) if ON_GPU else (FULL_CROP, 160, 224, 128, 192)
# Shares of the training time.
WARM_UP = 0.02
SETTLING = 0.12
SEEDS_PER_RENDERER = 1_000_000


def arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--seconds", type=float, required=True, help="wall-clock time, set-up included")
    parser.add_argument(
        "--round", type=int, required=True, choices=range(1, 21), help="picks the scenes' seeds"
    )
    parser.add_argument("--photos", help="a folder of labelled real photos to mix in")
    parser.add_argument("--fresh", action="store_true", help="start from noise, not the committed weights")
    parser.add_argument("--rate", type=float, default=0.005)
    parser.add_argument("--batch", type=int, default=128 if ON_GPU else 7, help="in full crops")
    parser.add_argument(
        "--pool", type=int, default=120_000 if ON_GPU else 10_000, help="scenes kept, 0.3 MB each"
    )
    parser.add_argument("--renderers", type=int, default=max(1, (os.cpu_count() or 1) - 1))
    parser.add_argument("--renderer", default="node --import tsx training/streamScenes.ts")
    parser.add_argument("--out", type=Path, default=weights.MODEL_FOLDER)
    return parser.parse_args()


def recorded(step: Callable[[], None]) -> Callable[[], None]:
    """Launching a network this small takes longer than running it, so a step is one CUDA graph."""
    torch.cuda.synchronize()
    with torch.cuda.stream(torch.cuda.Stream()):
        for _ in range(3):
            step()
    torch.cuda.synchronize()
    graph = torch.cuda.CUDAGraph()
    with torch.cuda.graph(graph):
        step()
    return graph.replay


def training_step(
    network: Network, optimiser: Optimiser, pool: Pool, batch: int, errors: Tensor
) -> Callable[[], None]:
    """Each call trains on one batch and moves `errors` towards that batch's."""
    # On a CPU, compiling speeds up only the search for the nearest pills.
    fused_nearest_pills = torch.compile(nearest_pills, dynamic=False)
    fused_crop = torch.compile(crop, disable=not ON_GPU)
    fused_recolour = torch.compile(recolour, disable=not ON_GPU)

    @torch.compile(disable=not ON_GPU)
    def judge(levels: Tensor, owners: Tensor) -> Tensor:
        with torch.autocast("cuda", torch.bfloat16, enabled=ON_GPU):
            output = network(levels)
        return losses(output, owners)

    sizes = itertools.cycle(CROPS)

    def step() -> None:
        size = next(sizes)
        crops, labels = fused_crop(*pool.sample(batch * FULL_CROP**2 // size**2), size)
        crops = refocus(crops, labels)
        parts = judge(fused_recolour(crops), fused_nearest_pills(labels, size // STRIDE))
        parts.sum().backward()
        optimiser.step()
        errors.lerp_(parts.detach(), 0.03)

    return recorded(step) if ON_GPU else step


def main() -> None:
    options = arguments()
    deadline = time.monotonic() + options.seconds
    device = torch.device("cuda" if ON_GPU else "cpu")
    torch.manual_seed(options.round)
    torch.backends.cudnn.benchmark = True
    torch.set_float32_matmul_precision("high")

    first_seed = RECORD["firstTrainingSeed"] * options.round
    photos = [options.photos] if options.photos else []
    commands = [
        [*shlex.split(options.renderer), str(first_seed + index * SEEDS_PER_RENDERER), *photos]
        for index in range(options.renderers)
    ]
    with closing(Pool(options.pool, device, commands)) as pool:
        network = Network().to(device)
        pool.take_arrivals(at_least=128)
        if not options.fresh:
            weights.resume(network, recolour(crop(*pool.sample(128), FULL_CROP)[0]))
        optimiser = Optimiser(network, device)
        errors = torch.zeros(3, device=device)
        step = training_step(network, optimiser, pool, options.batch, errors)

        start, steps, reports = time.monotonic(), 0, 0
        while (now := time.monotonic()) < deadline:
            progress = (now - start) / (deadline - start)
            pool.take_arrivals()
            # A CPU's small batches have noisy statistics, so it ends on the fixed ones that counting uses.
            network.train(ON_GPU or progress < 1 - SETTLING)
            optimiser.set_rate(options.rate * min(progress / WARM_UP, 1 - progress))
            for _ in range(STEPS_BETWEEN_CHECKS):
                step()
            steps += STEPS_BETWEEN_CHECKS
            if progress * 20 >= reports:
                reports += 1
                figures = " ".join(f"{error:.4f}" for error in errors.tolist())
                print(
                    f"{deadline - now:.0f} s left, {steps} steps, {pool.received} scenes: {figures}",
                    flush=True,
                )
                weights.save(network, options.out)
    weights.save(network, options.out)
    weights.save_probe(network, options.out)
    print(f"Trained for {steps} steps on {pool.received} scenes.")


if __name__ == "__main__":
    main()
