"""Who is calling and what they may reach, loaded with one statement."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select, update

from tamiu.access.account_lock import add_account_lock, keep_account_locked
from tamiu.access.tokens import TokenClaims
from tamiu.accounts.models import IS_NOT_DELETED, AuthSession, User
from tamiu.context import Context
from tamiu.core.clock import get_now
from tamiu.core.errors import ForbiddenError, NotFoundError, UnauthorizedError
from tamiu.core.i18n import Locale
from tamiu.properties.models import Property, StaffMembership, StaffRole
from tamiu.stays.models import StayMember

SESSION_LIFETIME = timedelta(days=30)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    session_id: UUID
    name: str
    locale: Locale
    is_agent: bool
    # Active memberships of active properties, by property id.
    staff_roles: dict[UUID, StaffRole]
    # Every stay that the caller is a member of, ended ones included.
    stay_ids: list[UUID]

    def require_staff(self, property_id: UUID) -> None:
        # 404, so that the reply does not confirm another tenant's id.
        if property_id not in self.staff_roles:
            raise NotFoundError

    def require_manager(self, property_id: UUID) -> None:
        self.require_staff(property_id)
        if self.staff_roles[property_id] is not StaffRole.MANAGER:
            raise ForbiddenError

    def require_manager_or_agent(self, property_id: UUID) -> None:
        if not self.is_agent:
            self.require_manager(property_id)

    def require_agent(self) -> None:
        if not self.is_agent:
            raise ForbiddenError


SELECT_CALLER = (
    select(
        AuthSession.expires_at,
        User.name,
        User.locale,
        User.is_agent,
        select(func.json_object_agg(StaffMembership.property_id, StaffMembership.role))
        .join(Property)
        .where(StaffMembership.user_id == User.id, StaffMembership.active, Property.active)
        .scalar_subquery()
        .label("staff_roles"),
        select(func.array_agg(StayMember.stay_id))
        .where(StayMember.user_id == User.id)
        .scalar_subquery()
        .label("stay_ids"),
    )
    .join_from(AuthSession, User)
    .where(AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now"))
)
SELECT_READING_CALLER = SELECT_CALLER.where(IS_NOT_DELETED)
SELECT_WRITING_CALLER = add_account_lock(SELECT_CALLER)


async def load_caller(context: Context, claims: TokenClaims, *, will_write: bool) -> Caller:
    """`will_write` keeps the account from being deleted until the unit of work ends."""
    now = get_now()
    statement = SELECT_WRITING_CALLER if will_write else SELECT_READING_CALLER
    result = await context.db.execute(statement, {"session_id": claims.session_id, "now": now})
    row = result.one_or_none()
    if row is None:
        raise UnauthorizedError
    if will_write:
        keep_account_locked(context, claims.user_id)
    if row.expires_at < now + SESSION_LIFETIME - SESSION_RENEWAL_INTERVAL:
        await context.db.execute(
            update(AuthSession)
            .where(AuthSession.id == claims.session_id)
            .values(expires_at=now + SESSION_LIFETIME)
        )
    return Caller(
        user_id=claims.user_id,
        session_id=claims.session_id,
        name=row.name,
        locale=row.locale,
        is_agent=row.is_agent,
        staff_roles={UUID(key): StaffRole(role) for key, role in (row.staff_roles or {}).items()},
        stay_ids=row.stay_ids or [],
    )
