from dev.demo.dataset import read_data_file
from teamwright.community.models import ThreadKind


def test_the_demo_data_has_at_least_20_threads_and_every_kind():
    threads = read_data_file("community")["threads"]

    assert len(threads) >= 20
    assert {thread["kind"] for thread in threads} == set(ThreadKind)
