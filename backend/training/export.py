"""Writes a checkpoint's averaged weights as the ONNX file that detection loads."""

import argparse
from pathlib import Path

import torch
from torch.optim.swa_utils import AveragedModel

from training.network import PlanNetwork


def export_network(checkpoint_path: Path, output_path: Path) -> None:
    average = AveragedModel(PlanNetwork())
    average.load_state_dict(torch.load(checkpoint_path)["average"])
    height, width = (32 * torch.export.Dim(name, min=2, max=64) for name in ("rows", "columns"))
    program = torch.onnx.export(
        average.module.eval(),
        (torch.zeros(1, 3, 256, 320),),
        input_names=["ink"],
        output_names=["logits", "log_scale"],
        dynamic_shapes=({2: height, 3: width},),
        verbose=False,
    )
    assert program is not None
    # The exporter records stack traces, which hold this machine's paths.
    for node in program.model.graph:
        node.metadata_props.clear()
    program.save(output_path, external_data=False)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint_path", type=Path)
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()
    export_network(arguments.checkpoint_path, arguments.output_path)


if __name__ == "__main__":
    main()
