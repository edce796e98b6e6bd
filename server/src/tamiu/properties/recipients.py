"""Queries for the ids of the people to notify."""

from uuid import UUID

from sqlalchemy import Select, exists, select

from tamiu.properties.models import Property, StaffMembership, StaffRole


def select_staff_ids(property_id: UUID) -> Select[UUID]:
    """Select everyone who works at the property, managers included: nobody while it is inactive."""
    return select(StaffMembership.user_id).where(
        StaffMembership.property_id == property_id,
        StaffMembership.active,
        exists().where(Property.id == property_id, Property.active).correlate(None),
    )


def select_manager_ids(property_id: UUID) -> Select[UUID]:
    return select_staff_ids(property_id).where(StaffMembership.role == StaffRole.MANAGER)
