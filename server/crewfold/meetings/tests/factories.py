from tests.api import create_client


def build_meeting_body(invitees=(), **overrides):
    return {
        "title": "Handover review",
        "start": "2027-03-08T14:00:00+04:00",
        "end": "2027-03-08T15:00:00+04:00",
        "inviteeIds": [user.employee_id for user in invitees],
        **overrides,
    }


def request_meeting(organiser, invitees=(), **overrides):
    return create_client(organiser).post("/meetings", build_meeting_body(invitees, **overrides))


def schedule_meeting(organiser, invitees=(), **overrides):
    response = request_meeting(organiser, invitees, **overrides)
    assert response.status_code == 201, response.json()
    return response.json()["id"]


def edit_meeting(user, meeting_id, **changes):
    return create_client(user).patch(f"/meetings/{meeting_id}", changes)


def cancel_meeting(user, meeting_id):
    return create_client(user).post(f"/meetings/{meeting_id}/cancel")
