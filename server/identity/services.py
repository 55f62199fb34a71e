from identity.models import Owner


def lock_owner(owner_id: str) -> Owner:
    """Returns the owner, created if absent and locked until the current transaction ends."""
    owner, _ = Owner.objects.select_for_update(no_key=True).get_or_create(id=owner_id)
    return owner
