"""Trains the network on generated pages. Running it again resumes from the checkpoint."""

import argparse
import time
from pathlib import Path

import cv2
import torch
from torch import Tensor
from torch.nn import functional
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from training.batches import Batch, sample_batch
from training.network import PlanNetwork

SEED = 1
PEAK_LEARNING_RATE = 3e-3
WARM_UP_STEP_COUNT = 100
CHECKPOINT_INTERVAL = 100
AVERAGE_DECAY = 0.99
SCALE_LOSS_WEIGHT = 0.3


def get_learning_rate(step: int, decay_start_step: int, step_count: int) -> float:
    """Warm up, hold, then decay linearly to zero at `step_count`."""
    decay = (step_count - step) / max(step_count - decay_start_step, 1)
    return PEAK_LEARNING_RATE * min((step + 1) / WARM_UP_STEP_COUNT, 1, decay)


def calculate_segmentation_loss(logits: Tensor, targets: Tensor) -> Tensor:
    """Cross-entropy plus Dice loss, which gives the rare openings the weight of the walls."""
    probabilities = logits.sigmoid()
    overlap = (probabilities * targets).sum((0, 2, 3))
    total = (probabilities.square() + targets.square()).sum((0, 2, 3))
    dice_loss = 1 - (2 * overlap + 50) / (total + 50)
    cross_entropy = functional.binary_cross_entropy_with_logits(logits, targets)
    return 6 * cross_entropy + dice_loss @ torch.tensor([0.6, 0.3, 0.3])


def calculate_loss(network: PlanNetwork, batch: Batch) -> Tensor:
    inputs, labels, log_scales = (
        torch.from_numpy(array).permute(0, 3, 1, 2)
        for array in (batch.inputs, batch.labels, batch.log_scales)
    )
    logits, predicted_scales = network(inputs)
    wall_coverage = functional.adaptive_avg_pool2d(labels[:, :1], predicted_scales.shape[2:])
    scale_errors = (predicted_scales - log_scales).abs()
    scale_loss = (scale_errors * wall_coverage).sum() / (wall_coverage.sum() + 1)
    return calculate_segmentation_loss(logits, labels) + SCALE_LOSS_WEIGHT * scale_loss


def train_network(
    page_paths: list[Path], checkpoint_path: Path, decay_start_step: int, step_count: int
) -> None:
    torch.manual_seed(SEED)
    network = PlanNetwork().to(memory_format=torch.channels_last)
    average = AveragedModel(
        network, multi_avg_fn=get_ema_multi_avg_fn(AVERAGE_DECAY), use_buffers=True
    )
    optimizer = torch.optim.AdamW(
        network.parameters(), betas=(0.9, 0.98), weight_decay=0.03, fused=True
    )
    parts = {"network": network, "average": average, "optimizer": optimizer}
    first_step = 0
    if checkpoint_path.exists():
        checkpoint = torch.load(checkpoint_path)
        first_step = checkpoint["step"]
        for name, part in parts.items():
            part.load_state_dict(checkpoint[name])

    losses, start_time = [], time.monotonic()
    for step in range(first_step, step_count):
        optimizer.param_groups[0]["lr"] = get_learning_rate(step, decay_start_step, step_count)
        optimizer.zero_grad()
        loss = calculate_loss(network, sample_batch(page_paths, SEED, step))
        loss.backward()
        torch.nn.utils.clip_grad_norm_(network.parameters(), 1)
        optimizer.step()
        average.update_parameters(network)
        losses.append(loss.item())
        if (step + 1) % CHECKPOINT_INTERVAL == 0 or step + 1 == step_count:
            states = {name: part.state_dict() for name, part in parts.items()}
            partial_path = checkpoint_path.with_suffix(".partial")
            torch.save({"step": step + 1, **states}, partial_path)
            partial_path.replace(checkpoint_path)
            mean_loss, seconds = sum(losses) / len(losses), time.monotonic() - start_time
            print(f"step {step + 1}: loss {mean_loss:.4f}, {seconds:.0f} s", flush=True)
            losses.clear()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("page_directory", type=Path)
    parser.add_argument("checkpoint_path", type=Path)
    parser.add_argument("--step-count", type=int, required=True)
    parser.add_argument("--decay-start-step", type=int, required=True)
    parser.add_argument("--thread-count", type=int, default=1)
    arguments = parser.parse_args()
    page_paths = sorted(arguments.page_directory.glob("*.json"))
    if not page_paths:
        parser.error(f"page_directory {arguments.page_directory} holds no generated page.")
    cv2.setNumThreads(1)
    torch.set_num_threads(arguments.thread_count)
    torch.set_flush_denormal(True)
    train_network(
        page_paths, arguments.checkpoint_path, arguments.decay_start_step, arguments.step_count
    )


if __name__ == "__main__":
    main()
