from hypothesis import given, settings
from hypothesis import strategies as st

from dev.plan_entities import create_changes, create_wall
from roomwright.plans.batch import StoredContent, compute_batch_effect
from roomwright.plans.schemas import ChangeSet

entity_ids = st.sampled_from("abc")
walls = st.builds(create_wall, entity_ids, x2=st.sampled_from([100, 200]))
change_sets = st.builds(
    create_changes,
    walls=st.lists(walls, max_size=2),
    deletedIds=st.lists(entity_ids, max_size=2),
    restoredIds=st.lists(entity_ids, max_size=2),
).map(ChangeSet.model_validate)


def apply_batches(batches):
    entities, tombstone_ids = {}, set()
    for batch in batches:
        effect = compute_batch_effect(
            batch, StoredContent(entities=entities, tombstone_ids=tombstone_ids)
        )
        entities = {key: entities[key] for key in entities.keys() - effect.replaced.keys()}
        entities |= effect.upserted
        tombstone_ids = (tombstone_ids - effect.restored_ids) | effect.tombstoned_ids
    return entities, tombstone_ids


@settings(derandomize=True, deadline=None)
@given(st.lists(st.lists(change_sets, max_size=4), max_size=4))
def test_batching_does_not_change_result(batches):
    single_operations = [[changes] for batch in batches for changes in batch]

    assert apply_batches(batches) == apply_batches(single_operations)


@settings(derandomize=True, deadline=None)
@given(st.lists(st.lists(change_sets, max_size=4), max_size=4))
def test_no_id_is_both_live_and_tombstoned(batches):
    entities, tombstone_ids = apply_batches(batches)

    assert tombstone_ids.isdisjoint(entities)
