from uuid import uuid4

from tests.support.access import SIGNED_IN, AccessRule, Call

RULES = {
    "listNotifications": AccessRule(SIGNED_IN),
    "countUnreadNotifications": AccessRule(SIGNED_IN),
    "markNotificationsRead": AccessRule(
        SIGNED_IN, Call(json={"createdUntil": "2027-01-10T00:00:00Z"})
    ),
    "markNotificationRead": AccessRule(SIGNED_IN, Call(path={"notificationId": uuid4()})),
    "registerDevice": AccessRule(SIGNED_IN, Call(json={"token": "device", "platform": "ios"})),
}
