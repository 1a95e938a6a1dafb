"""Muon (Jordan et al., 2024) for the normalised filters, and Adam for the rest."""

import torch
from torch import Tensor
from torch.nn import functional

from network import Network

MOMENTUM = 0.95
ADAM_RATE = 0.4


def orthogonalised(matrix: Tensor) -> Tensor:
    """Newton-Schulz steps that push every singular value towards 1."""
    result = matrix / (torch.linalg.matrix_norm(matrix) + 1e-12)
    for _ in range(5):
        gram = result @ result.T
        result = torch.addmm(
            result, torch.addmm(gram, gram, gram, beta=-4.775, alpha=2.0315), result, beta=3.4445
        )
    return functional.normalize(result)


class Optimiser:
    """PyTorch's own Muon takes its rate as a number, which a recorded CUDA graph would freeze.

    Filters are kept at unit length, so `rate` is the angle in radians that each turns by in a step.
    """

    def __init__(self, network: Network, device: torch.device) -> None:
        self.filters = [each.filters for each in network.convolutions if each.norm is not None]
        self.velocities = [torch.zeros_like(each) for each in self.filters]
        self.parameters = [each for each in network.parameters() if each.requires_grad]
        self.rate = torch.zeros((), device=device)
        others = [each for each in self.parameters if all(each is not filters for filters in self.filters)]
        self.adam = torch.optim.AdamW(
            others,
            self.rate.clone(),
            (0.9, 0.99),
            weight_decay=0.005,
            fused=True,
            capturable=device.type == "cuda",
        )

    def set_rate(self, rate: float) -> None:
        self.rate.fill_(rate)
        self.adam.param_groups[0]["lr"].fill_(rate * ADAM_RATE)

    @torch.no_grad()
    def step(self) -> None:
        torch.nn.utils.clip_grad_norm_(self.parameters, 1)
        self.adam.step()
        for filters, velocity in zip(self.filters, self.velocities, strict=True):
            assert filters.grad is not None
            velocity.lerp_(filters.grad, 1 - MOMENTUM)
            turn = orthogonalised(filters.grad.lerp(velocity, MOMENTUM))
            filters.copy_(functional.normalize(filters - self.rate * turn))
        for parameter in self.parameters:
            parameter.grad = None
