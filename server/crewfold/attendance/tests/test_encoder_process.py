"""The life cycle of the child process that encodes faces."""

import sys
from subprocess import PIPE, Popen

import pytest
from PIL import Image
from skimage import data

from crewfold.attendance.faces import encoder_process
from crewfold.attendance.faces.encoder_process import EncoderProcess
from crewfold.core.errors import UnavailableError

PORTRAIT = Image.fromarray(data.astronaut())


@pytest.fixture
def process():
    process = EncoderProcess()
    yield process
    process.stop()


def test_child_that_died_while_idle_is_replaced(process):
    expected_encoding = process.encode_face(PORTRAIT)
    process.child.kill()
    process.child.wait()

    assert process.encode_face(PORTRAIT) == expected_encoding


@pytest.mark.parametrize(
    "program",
    [
        pytest.param("pass", id="before reading"),
        pytest.param("import pickle, sys; pickle.load(sys.stdin.buffer)", id="before replying"),
    ],
)
def test_child_that_dies_during_a_request_makes_it_unavailable(process, monkeypatch, program):
    monkeypatch.setattr(
        encoder_process, "start_child", lambda: Popen([sys.executable, "-c", program], stdin=PIPE, stdout=PIPE)
    )

    with pytest.raises(UnavailableError):
        process.encode_face(PORTRAIT)


def test_child_exits_when_its_parent_is_gone(process):
    process.encode_face(PORTRAIT)

    process.child.stdin.close()

    assert process.child.wait(timeout=30) == 0
