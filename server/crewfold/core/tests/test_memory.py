from unittest.mock import Mock

from crewfold.core import memory


def test_long_call_returns_its_result_after_releasing_memory(monkeypatch):
    release = Mock(wraps=memory.release_free_memory)
    monkeypatch.setattr(memory, "release_free_memory", release)
    monkeypatch.setattr(memory, "MIN_CPU_SECONDS", 0)

    assert (memory.release_memory_after(max)(1, 2), release.call_count) == (2, 1)


def test_short_call_releases_nothing(monkeypatch):
    release = Mock()
    monkeypatch.setattr(memory, "release_free_memory", release)

    memory.release_memory_after(max)(1, 2)

    release.assert_not_called()
