"""The conflict rules are tested by the contract suite that the app's in-memory server shares."""

import pytest

from tests.support.sync import SyncClient
from vertecor.clinics.models import Role, Tier


@pytest.fixture
def connect_device(client, complete_job):
    return lambda account: SyncClient(client, account, complete_job)


@pytest.fixture
def device(connect_device, accounts):
    """The administrator of a Pro clinic."""
    return connect_device(accounts.create_member(role=Role.ADMIN, tier=Tier.PRO))


@pytest.fixture
def colleague_device(connect_device, accounts, device):
    return connect_device(accounts.create_member(device.account.clinic_id))


@pytest.fixture
def other_clinic_device(connect_device, accounts):
    return connect_device(accounts.create_member(tier=Tier.PRO))
