"""Scenes that renderer processes stream in while the network trains on those that have come so far."""

import json
import queue
import subprocess
import threading
from pathlib import Path

import torch
from torch import Tensor

RECORD = json.loads((Path(__file__).resolve().parents[1] / "sceneRecord.json").read_text())
SIDE: int = RECORD["side"]
MAX_PILLS: int = RECORD["maxPills"]
FIELDS: tuple[str, ...] = tuple(RECORD["fields"])
PICTURE_BYTES = SIDE * SIDE * 3
RECORD_BYTES = PICTURE_BYTES + MAX_PILLS * len(FIELDS) * 4


def columns(labels: Tensor) -> dict[str, Tensor]:
    return {field: labels[..., index] for index, field in enumerate(FIELDS)}


class Pool:
    """Lives on the training device. Once it is full, new scenes replace the oldest."""

    def __init__(self, capacity: int, device: torch.device, commands: list[list[str]]) -> None:
        self.pictures = torch.empty((capacity, SIDE, SIDE, 3), dtype=torch.uint8, device=device)
        self.labels = torch.empty((capacity, MAX_PILLS, len(FIELDS)), device=device)
        self.received = 0
        self.arrivals: queue.Queue[bytes] = queue.Queue()
        self.renderers = [
            subprocess.Popen(command, stdout=subprocess.PIPE, pipesize=2**20) for command in commands
        ]
        for renderer in self.renderers:
            threading.Thread(target=self.listen, args=(renderer,), daemon=True).start()

    def listen(self, renderer: subprocess.Popen[bytes]) -> None:
        assert renderer.stdout
        while len(record := renderer.stdout.read(RECORD_BYTES)) == RECORD_BYTES:
            self.arrivals.put(record)
        self.arrivals.put(b"")

    def take_arrivals(self, at_least: int = 0) -> Tensor:
        """Returns the places that have a new scene."""
        first = self.received
        waiting = max(self.arrivals.qsize(), at_least)
        while waiting > 0:
            start = self.received % len(self.pictures)
            count = min(waiting, 256, len(self.pictures) - start)
            records = [self.arrivals.get() for _ in range(count)]
            if not all(records):
                raise RuntimeError("A renderer stopped.")
            rows = torch.frombuffer(bytearray().join(records), dtype=torch.uint8).view(count, -1)
            rows = rows.to(self.pictures.device)
            self.pictures[start : start + count] = rows[:, :PICTURE_BYTES].view(count, SIDE, SIDE, 3)
            self.labels[start : start + count] = (
                rows[:, PICTURE_BYTES:].view(torch.float32).view(count, MAX_PILLS, -1)
            )
            self.received += count
            waiting -= count
        return torch.arange(first, self.received, device=self.labels.device) % len(self.pictures)

    def close(self) -> None:
        for renderer in self.renderers:
            renderer.terminate()
