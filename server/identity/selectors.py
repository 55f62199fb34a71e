from identity.models import Owner


def is_known_owner(owner_id: str) -> bool:
    return Owner.objects.filter(id=owner_id).exists()
