"""The U-Net that segments a plan. Its input's sides must be multiples of 32."""

import torch
from torch import Tensor, nn
from torch.nn import functional

# At 1/2, 1/4, 1/8, 1/16 and 1/32 of the input's resolution. No layer runs at full resolution,
# where a CPU would spend most of its time.
CHANNEL_COUNTS = (16, 32, 64, 96, 128)
CLASS_COUNT = 3
SCALE_LEVEL = 3


def create_convolution(
    input_count: int, output_count: int, kernel_size: int = 3, stride: int = 1
) -> nn.Sequential:
    padding = (kernel_size - 1) // 2
    return nn.Sequential(
        nn.Conv2d(input_count, output_count, kernel_size, stride, padding, bias=False),
        nn.BatchNorm2d(output_count),
        nn.ReLU(inplace=True),
    )


class ResidualBlock(nn.Module):
    def __init__(self, channel_count: int) -> None:
        super().__init__()
        self.convolution = create_convolution(channel_count, channel_count)

    def forward(self, features: Tensor) -> Tensor:
        return torch.add(features, self.convolution(features))


class PlanNetwork(nn.Module):
    """Maps ink density in [0, 1] to the logits of wall, door and window, and to the scale.

    The scale, at 1/16 of the resolution, is the logarithm of the plan's pixels per metre over
    `WORKING_PIXELS_PER_METER`. It is trained only on walls.
    """

    def __init__(self) -> None:
        super().__init__()
        first, *others = CHANNEL_COUNTS
        pairs = list(zip(CHANNEL_COUNTS, others, strict=False))
        self.stem = create_convolution(3, first, kernel_size=4, stride=2)
        self.encoders = nn.ModuleList(
            nn.Sequential(
                create_convolution(fine, coarse, stride=2),
                *(ResidualBlock(coarse) for _ in range(1 if coarse < 64 else 2)),
            )
            for fine, coarse in pairs
        )
        self.reducers = nn.ModuleList(nn.Conv2d(coarse, fine, 1) for fine, coarse in pairs)
        self.decoders = nn.ModuleList(create_convolution(fine, fine) for fine, _ in pairs)
        self.head = nn.Conv2d(first, CLASS_COUNT * 4, 1)
        nn.init.constant_(self.head.get_parameter("bias"), -3)
        self.scale_head = nn.Conv2d(CHANNEL_COUNTS[SCALE_LEVEL], 1, 1)
        nn.init.zeros_(self.scale_head.weight)

    def forward(self, image: Tensor) -> tuple[Tensor, Tensor]:
        skips = [self.stem(image)]
        for encoder in self.encoders:
            skips.append(encoder(skips[-1]))
        for level in reversed(range(len(self.decoders))):
            coarse = self.reducers[level](skips[level + 1])
            upsampled = functional.interpolate(coarse, scale_factor=2)
            skips[level] = self.decoders[level](skips[level] + upsampled)
        return functional.pixel_shuffle(self.head(skips[0]), 2), self.scale_head(skips[SCALE_LEVEL])
