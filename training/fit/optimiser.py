"""Muon (Jordan et al., 2024) for the directions of the filters, and Adam for the rest."""

import torch
from torch import Tensor
from torch.nn import functional

from network import Weights

MOMENTUM = 0.95
ADAM_RATE = 0.3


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
    """Holds each filter as a direction, a length and its answer to the mean input.

    Turning a filter then leaves its mean answer alone. That is most of what batch normalisation does
    for training, without its cost or the noise of a small batch's statistics.
    """

    def __init__(self, weights: Weights, mean_inputs: list[Tensor]) -> None:
        filters, biases = weights[::2], weights[1::2]
        self.mean_inputs = mean_inputs
        self.directions = [functional.normalize(each) for each in filters]
        self.log_lengths = [each.norm(dim=1, keepdim=True).clamp(min=1e-3).log() for each in filters]
        self.levels = [
            bias + each @ mean for each, bias, mean in zip(filters, biases, mean_inputs, strict=True)
        ]
        self.parameters = [each.requires_grad_() for each in self.directions + self.log_lengths + self.levels]
        self.velocities = [torch.zeros_like(each) for each in self.directions]
        self.adam = torch.optim.Adam(self.log_lengths + self.levels, betas=(0.9, 0.99), fused=True)
        self.weights = self.assembled()

    def assembled(self) -> Weights:
        weights = []
        for direction, log_length, level, mean in zip(
            self.directions, self.log_lengths, self.levels, self.mean_inputs, strict=True
        ):
            filters = direction * log_length.exp()
            weights += [filters, level - filters @ mean]
        return weights

    def step(self, gradients: Weights, rate: float) -> None:
        """Replaces `weights`, which other threads may be reading. Filters turn by `rate` radians."""
        torch.autograd.backward(self.weights, gradients)
        torch.nn.utils.clip_grad_norm_(self.parameters, 1)
        self.adam.param_groups[0]["lr"] = rate * ADAM_RATE
        self.adam.step()
        with torch.no_grad():
            for direction, velocity in zip(self.directions, self.velocities, strict=True):
                assert direction.grad is not None
                velocity.lerp_(direction.grad, 1 - MOMENTUM)
                turn = orthogonalised(direction.grad.lerp(velocity, MOMENTUM))
                direction.copy_(functional.normalize(direction - rate * turn))
        for parameter in self.parameters:
            parameter.grad = None
        self.weights = self.assembled()
