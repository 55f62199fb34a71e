from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID


@dataclass(frozen=True)
class ValidRecord:
    id: UUID
    updated_at: datetime
    document: str


@dataclass(frozen=True)
class RejectedRecord:
    id: str | None
    errors: dict[str, Any]
