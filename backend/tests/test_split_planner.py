"""The pure function behind "Split evenly". Plain strings stand in for ids."""

from collections import Counter

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from topsheet.services.split_planner import RoomWork, Workload, plan_split

SEED = 20270310
FLOOR_IDS = st.sampled_from(["ground", "first", "second", "third"])
property_settings = settings(max_examples=300, deadline=None, database=None)


def build_rooms(*floors_and_sizes):
    """Each bed id is the triple (floor id, room index, bed index)."""
    return [
        RoomWork(floor_id, [(floor_id, room_index, index) for index in range(bed_count)])
        for room_index, (floor_id, bed_count) in enumerate(floors_and_sizes)
    ]


def build_idle_workloads(count):
    return [Workload(f"person-{index}") for index in range(count)]


def get_loads(plan):
    return [len(bed_ids) for bed_ids in plan.values()]


def get_floor_ids(bed_ids):
    return {floor_id for floor_id, _, _ in bed_ids}


def count_holders_by_room(plan):
    return Counter(index for bed_ids in plan.values() for index in {bed[1] for bed in bed_ids})


room_lists = st.lists(st.tuples(FLOOR_IDS, st.integers(0, 66)), min_size=1, max_size=40).map(
    lambda pairs: build_rooms(*pairs)
)
idle_workload_lists = st.integers(1, 12).map(build_idle_workloads)
workload_lists = st.lists(
    st.tuples(st.integers(0, 80), st.frozensets(FLOOR_IDS)), min_size=1, max_size=12
).map(lambda pairs: [Workload(f"person-{index}", *pair) for index, pair in enumerate(pairs)])


@seed(SEED)
@property_settings
@given(room_lists, workload_lists)
def test_each_bed_is_assigned_exactly_once(rooms, workloads):
    plan = plan_split(rooms, workloads)

    assigned_ids = [bed_id for bed_ids in plan.values() for bed_id in bed_ids]
    assert sorted(assigned_ids) == sorted(bed_id for room in rooms for bed_id in room.bed_ids)


@seed(SEED)
@property_settings
@given(room_lists, idle_workload_lists)
def test_no_load_exceeds_the_mean_by_more_than_the_largest_room(rooms, workloads):
    room_sizes = [len(room.bed_ids) for room in rooms]

    loads = get_loads(plan_split(rooms, workloads))

    assert max(loads) <= sum(room_sizes) / len(workloads) + max(room_sizes)


@seed(SEED)
@property_settings
@given(room_lists, idle_workload_lists)
def test_only_a_room_above_the_mean_load_is_divided(rooms, workloads):
    mean_load = sum(len(room.bed_ids) for room in rooms) / len(workloads)

    holder_counts = count_holders_by_room(plan_split(rooms, workloads))

    divided_rooms = [rooms[index] for index, count in holder_counts.items() if count > 1]
    assert all(len(room.bed_ids) > mean_load for room in divided_rooms)


@seed(SEED)
@property_settings
@given(st.lists(FLOOR_IDS, max_size=80), idle_workload_lists)
def test_single_beds_are_split_to_within_one(floor_ids, workloads):
    rooms = build_rooms(*[(floor_id, 1) for floor_id in floor_ids])

    loads = get_loads(plan_split(rooms, workloads))

    assert max(loads) - min(loads) <= 1


@seed(SEED)
@property_settings
@given(room_lists, workload_lists)
def test_equal_input_gives_an_equal_plan(rooms, workloads):
    assert plan_split(rooms, workloads) == plan_split(rooms, workloads)


def test_floors_of_similar_size_go_to_one_person_each():
    rooms = build_rooms(*[("ground", 1)] * 9, *[("first", 1)] * 10, ("second", 5), ("second", 4))

    plan = plan_split(rooms, build_idle_workloads(3))

    assert [get_floor_ids(bed_ids) for bed_ids in plan.values()] == [
        {"first"},
        {"ground"},
        {"second"},
    ]


def test_room_above_the_share_is_divided():
    plan = plan_split(build_rooms(("ground", 66), ("ground", 6)), build_idle_workloads(3))

    assert get_loads(plan) == [24, 24, 24]


def test_held_beds_count_towards_the_load():
    rooms = build_rooms(*[("ground", 2)] * 5)

    plan = plan_split(rooms, [Workload("maria", bed_count=6), Workload("tom")])

    assert get_loads(plan) == [2, 8]


def test_person_above_the_share_receives_nothing():
    rooms = build_rooms(("ground", 3), ("ground", 2))

    plan = plan_split(rooms, [Workload("maria", 20, frozenset({"ground"})), Workload("tom")])

    assert plan["maria"] == []


def test_person_stays_on_the_floor_where_they_hold_beds():
    workloads = [
        Workload("maria", 2, frozenset({"first"})),
        Workload("tom", 2, frozenset({"ground"})),
    ]

    plan = plan_split(build_rooms(("ground", 4), ("first", 4)), workloads)

    assert get_floor_ids(plan["maria"]) == {"first"}
