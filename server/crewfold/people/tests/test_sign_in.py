from datetime import date, timedelta

import pytest
from rest_framework_simplejwt.tokens import AccessToken

from crewfold.organisations.models import Role
from crewfold.people.models import FailedSignIn, LoginSession
from crewfold.people.services.sign_in import MAX_FAILURES_PER_ACCOUNT, MAX_FAILURES_PER_ADDRESS
from crewfold.people.tasks import delete_expired_sign_in_records
from tests.api import create_client
from tests.factories import PASSWORD, UserFactory


def sign_in(user, address="192.0.2.1", **overrides):
    body = {"organisationCode": user.organisation.code, "username": user.username, "password": PASSWORD, **overrides}
    return create_client().post("/auth/login", body, HTTP_X_FORWARDED_FOR=address)


def fetch_me(access):
    return create_client().get("/me", HTTP_AUTHORIZATION=f"Bearer {access}")


def refresh_tokens(tokens):
    return create_client().post("/auth/refresh", {"refresh": tokens["refresh"]})


def change_password(user, current=PASSWORD, new="a-brand-new-password"):
    return create_client(user).post("/auth/password", {"currentPassword": current, "newPassword": new})


@pytest.fixture
def tokens(worker):
    return sign_in(worker).json()


def test_unknown_organisation_code_is_not_found(db):
    response = create_client().post("/auth/org", {"organisationCode": "nobody"})

    assert (response.status_code, response.json()["message"]) == (404, "Organisation not found")


def test_code_and_username_ignore_letter_case(worker):
    response = sign_in(worker, organisationCode=worker.organisation.code.upper(), username=worker.username.upper())

    assert fetch_me(response.json()["access"]).json()["id"] == str(worker.id)


def test_access_token_carries_the_organisation_and_roles(tokens, worker):
    token = AccessToken(tokens["access"])

    assert (token["orgId"], token["roles"]) == (str(worker.organisation_id), ["employee"])


def test_same_username_in_two_organisations_signs_in_to_each(worker):
    namesake = UserFactory(username=worker.username)

    assert fetch_me(sign_in(namesake).json()["access"]).json()["id"] == str(namesake.id)


def test_wrong_password_and_unknown_username_look_the_same(worker):
    wrong_password, unknown_username = sign_in(worker, password="wrong"), sign_in(worker, username="nobody")

    assert (wrong_password.status_code, wrong_password.json()) == (401, unknown_username.json())


def test_repeated_failures_throttle_the_account_from_any_address(worker):
    for _ in range(MAX_FAILURES_PER_ACCOUNT):
        sign_in(worker, password="wrong")

    assert sign_in(worker, address="192.0.2.2").status_code == 429


def test_throttle_ends_after_fifteen_minutes(worker, clock):
    for _ in range(MAX_FAILURES_PER_ACCOUNT):
        sign_in(worker, password="wrong")
    clock.shift(timedelta(minutes=15))

    assert sign_in(worker).status_code == 200


def test_throttled_account_does_not_block_a_colleague_at_the_same_address(worker, manager):
    for _ in range(MAX_FAILURES_PER_ACCOUNT):
        sign_in(worker, password="wrong")

    assert sign_in(manager).status_code == 200


def test_failures_across_accounts_throttle_the_address(worker):
    FailedSignIn.objects.bulk_create(
        FailedSignIn(account=str(index), address="192.0.2.1") for index in range(MAX_FAILURES_PER_ADDRESS)
    )

    assert sign_in(worker).status_code == 429


def test_successful_sign_ins_are_never_throttled(worker):
    assert {sign_in(worker).status_code for _ in range(MAX_FAILURES_PER_ACCOUNT + 1)} == {200}


def test_expired_access_token_is_replaced_by_refresh(tokens, clock):
    clock.shift(timedelta(minutes=16))

    assert fetch_me(tokens["access"]).status_code == 401
    assert fetch_me(refresh_tokens(tokens).json()["access"]).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_reply(tokens):
    refresh_tokens(tokens)

    assert refresh_tokens(tokens).status_code == 200


def test_refresh_token_is_not_an_access_token(tokens):
    assert fetch_me(tokens["refresh"]).status_code == 401


def test_role_change_invalidates_the_access_token(tokens, worker):
    worker.roles = [Role.EMPLOYEE, Role.SALES]
    worker.save()

    assert fetch_me(tokens["access"]).status_code == 401
    assert AccessToken(refresh_tokens(tokens).json()["access"])["roles"] == ["employee", "sales"]


def test_sign_out_revokes_both_tokens(tokens):
    create_client().post("/auth/logout", {"refresh": tokens["refresh"]})

    assert (fetch_me(tokens["access"]).status_code, refresh_tokens(tokens).status_code) == (401, 401)


def test_sign_out_keeps_the_users_other_phone_signed_in(tokens, worker):
    create_client().post("/auth/logout", {"refresh": sign_in(worker).json()["refresh"]})

    assert fetch_me(tokens["access"]).status_code == 200


@pytest.mark.parametrize(("exit_date", "expected_status"), [(date(2027, 3, 1), 200), (date(2027, 2, 28), 401)])
def test_access_ends_after_the_exit_date(tokens, worker, exit_date, expected_status):
    worker.employee.exit_date = exit_date
    worker.employee.save()

    assert {fetch_me(tokens["access"]).status_code, sign_in(worker).status_code} == {expected_status}


def test_password_change_revokes_earlier_tokens(tokens, worker):
    change_password(worker)

    assert (fetch_me(tokens["access"]).status_code, refresh_tokens(tokens).status_code) == (401, 401)


def test_password_change_ends_the_temporary_password(organisation):
    user = UserFactory(organisation=organisation, must_change_password=True)

    assert fetch_me(change_password(user).json()["access"]).json()["mustChangePassword"] is False


@pytest.mark.parametrize(
    ("passwords", "expected_field"),
    [({"current": "wrong"}, "currentPassword"), ({"new": "short"}, "newPassword"), ({"new": PASSWORD}, "newPassword")],
)
def test_refused_password_change_names_its_field(worker, passwords, expected_field):
    response = change_password(worker, **passwords)

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field])


def test_only_expired_sessions_are_deleted(tokens, worker, clock):
    clock.shift(timedelta(days=31))
    sign_in(worker)

    delete_expired_sign_in_records()

    assert LoginSession.objects.count() == 1
