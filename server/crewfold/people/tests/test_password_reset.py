import re
from datetime import date, timedelta

import pytest

from crewfold.notifications.models import OutgoingMail
from crewfold.people.models import Employee
from tests.api import create_client
from tests.factories import PASSWORD, UserFactory

NEW_PASSWORD = "a-new-password-9"


@pytest.fixture
def user(organisation):
    return UserFactory(organisation=organisation, username="omar", employee__email="omar@example.com")


def post_for_account(user, path, **values):
    return create_client().post(path, {"organisationCode": user.organisation.code, "username": "Omar", **values})


def request_code(user):
    OutgoingMail.objects.all().delete()
    post_for_account(user, "/auth/password-reset")
    return re.search(r"\d{8}", OutgoingMail.objects.get().body).group()


def confirm_reset(user, code, **values):
    return post_for_account(
        user, "/auth/password-reset/confirm", **{"code": code, "newPassword": NEW_PASSWORD, **values}
    )


def test_code_is_mailed_to_the_employee(user, mailoutbox, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        post_for_account(user, "/auth/password-reset")

    assert [message.to for message in mailoutbox] == [["omar@example.com"]]


def test_code_sets_a_password_that_signs_in(user):
    confirm_reset(user, request_code(user))

    assert post_for_account(user, "/auth/login", password=NEW_PASSWORD).status_code == 200


def test_reset_ends_every_session(user):
    client = create_client(user)

    confirm_reset(user, request_code(user))

    assert client.get("/me").status_code == 401


@pytest.mark.parametrize("changes", [{"email": ""}, {"exit_date": date(2027, 2, 1)}])
def test_login_that_cannot_be_reset_gets_the_same_reply_and_no_mail(user, changes):
    Employee.objects.update(**changes)

    response = post_for_account(user, "/auth/password-reset")

    assert (response.status_code, OutgoingMail.objects.count()) == (204, 0)


@pytest.mark.parametrize("username", ["omar", "nobody"])
def test_requests_are_throttled_alike_whether_or_not_the_login_exists(user, username):
    responses = [post_for_account(user, "/auth/password-reset", username=username) for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


def test_wrong_code_and_unknown_username_get_the_same_reply(user):
    request_code(user)

    assert confirm_reset(user, "0").json() == confirm_reset(user, "0", username="nobody").json()


def test_code_works_once(user):
    code = request_code(user)
    confirm_reset(user, code)

    assert confirm_reset(user, code).json()["code"] == "invalid_code"


def test_code_expires_after_fifteen_minutes(user, clock):
    code = request_code(user)
    clock.shift(timedelta(minutes=15))

    assert confirm_reset(user, code).json()["code"] == "invalid_code"


def test_new_code_replaces_the_previous_one(user):
    first_code = request_code(user)
    request_code(user)

    assert confirm_reset(user, first_code).json()["code"] == "invalid_code"


def test_email_change_voids_the_code(user):
    code = request_code(user)
    Employee.objects.update(email="other@example.com")

    assert confirm_reset(user, code).json()["code"] == "invalid_code"


def test_weak_password_does_not_spend_the_code(user):
    code = request_code(user)

    assert confirm_reset(user, code, newPassword="password").json()["code"] == "weak_password"
    assert confirm_reset(user, code).status_code == 204


def test_ten_wrong_codes_block_the_right_one(user):
    code = request_code(user)
    for _ in range(10):
        confirm_reset(user, "0")

    assert confirm_reset(user, code).status_code == 429


def test_wrong_codes_do_not_block_sign_in(user):
    for _ in range(10):
        confirm_reset(user, "0")

    assert post_for_account(user, "/auth/login", password=PASSWORD).status_code == 200
