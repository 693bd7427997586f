"""Request bodies, and a client that acts as one installation of one account."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from hoistwise.schemas import format_timestamp

START_TIME = datetime(2027, 1, 10, 7, 40, tzinfo=UTC)


def get_timestamp(minute):
    return format_timestamp(START_TIME + timedelta(minutes=minute))


def build_turn(**overrides):
    return {
        "id": str(uuid4()),
        "sessionId": str(uuid4()),
        "index": 0,
        "question": "Car stalls between floors 3 and 4",
        "likelyCause": "The door clutch clips the lock rollers.",
        "checks": [{"id": "1", "text": "Read the fault log.", "done": True, "result": "abnormal"}],
        "followUps": ["Both directions?"],
        "rawText": "",
        "state": "complete",
        "createdAt": get_timestamp(0),
        **overrides,
    }


def build_evidence(**overrides):
    return {
        "id": str(uuid4()),
        "sessionId": str(uuid4()),
        "turnIndex": 1,
        "kind": "observation",
        "note": "Strike marks on the pickup roller",
        **overrides,
    }


def build_session(**overrides):
    return {
        "id": str(uuid4()),
        "equipmentType": "elevator",
        "kind": "diagnose",
        "title": "Car stalls between floors 3 and 4",
        "status": "diagnosed",
        "findings": "",
        "resolution": "",
        "createdAt": get_timestamp(0),
        "updatedAt": get_timestamp(0),
        "turns": [build_turn()],
        "evidence": [build_evidence()],
        **overrides,
    }


class Device:
    def __init__(self, client, account):
        self.client = client
        self.token = account.token
        self.installation_id = str(uuid4())
        self.headers = {**account.headers, "X-Installation-Id": self.installation_id}

    def send_put(self, session):
        return self.client.put(f"/sessions/{session['id']}", json=session, headers=self.headers)

    def put_session(self, session):
        return self.send_put(session).raise_for_status().json()

    def edit_session(self, session, minute, **changes):
        return self.put_session({**session, **changes, "updatedAt": get_timestamp(minute)})

    def delete_session(self, session, minute):
        params = {"updatedAt": get_timestamp(minute)}
        if session.get("revision"):
            params["revision"] = session["revision"]
        url = f"/sessions/{session['id']}"
        return (
            self.client.delete(url, params=params, headers=self.headers).raise_for_status().json()
        )

    def get_page(self, since=0):
        response = self.client.get("/sync", params={"since": since}, headers=self.headers)
        return response.raise_for_status().json()

    def list_sessions(self):
        return self.get_page()["sessions"]

    def list_copies(self):
        return [session for session in self.list_sessions() if session["conflictOfId"]]
