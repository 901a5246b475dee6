import numpy as np

from training.batches import BATCH_SIZE, CROP_SIZE_PX, sample_batch
from training.generate import write_page
from training.generator.page import generate_page


def test_seed_determines_the_page():
    first, repeated, other = (generate_page(seed).image for seed in (1, 1, 2))

    assert np.array_equal(first, repeated)
    assert not np.array_equal(first, other)


def test_openings_are_labelled_as_wall_too():
    labels = generate_page(3, "outlined").labels

    is_opening = labels[..., 1:].max(axis=2) > 127
    assert is_opening.any()
    assert (labels[is_opening][:, 0] > 127).all()


def test_step_determines_the_batch_so_that_training_resumes_exactly(tmp_path):
    write_page(tmp_path, 1)

    first, repeated, other = (sample_batch([tmp_path / "1.json"], 1, step) for step in (5, 5, 6))

    assert first.inputs.shape == (BATCH_SIZE, CROP_SIZE_PX, CROP_SIZE_PX, 3)
    assert np.array_equal(first.inputs, repeated.inputs)
    assert not np.array_equal(first.inputs, other.inputs)
