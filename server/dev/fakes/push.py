from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class SentPush:
    user_id: UUID
    title: str
    body: str
    data: dict[str, str]


class FakePushSender:
    def __init__(self) -> None:
        self.messages: list[SentPush] = []

    async def send(self, user_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
        self.messages.append(SentPush(user_id, title, body, data))
