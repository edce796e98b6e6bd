"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "compliance_criteria",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", postgresql.JSONB(), nullable=False),
        sa.Column("standard", postgresql.JSONB(), nullable=False),
        sa.Column("guidance", postgresql.JSONB(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_compliance_criteria")),
    )
    op.create_table(
        "issued_stay_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_issued_stay_codes")),
    )
    op.create_table(
        "outgoing_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("email", "sms", name="messagechannel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("html", sa.Text(), nullable=False),
        sa.Column("quoted_user_id", sa.Uuid(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_messages")),
    )
    op.create_index(
        op.f("ix_outgoing_messages_due_at"), "outgoing_messages", ["due_at"], unique=False
    )
    op.create_table(
        "providers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "transport",
                "tickets",
                "guide",
                "medical",
                "admin",
                name="providerkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("description", postgresql.JSONB(), nullable=False),
        sa.Column("certified", sa.Boolean(), nullable=False),
        sa.Column("verified_at", sa.Date(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("import_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_providers")),
        sa.UniqueConstraint("import_key", name=op.f("uq_providers_import_key")),
    )
    op.create_index(op.f("ix_providers_kind"), "providers", ["kind"], unique=False)
    op.create_table(
        "service_closures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("import_key", sa.Text(), nullable=True),
        sa.Column("name", postgresql.JSONB(), nullable=False),
        sa.Column("description", postgresql.JSONB(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_closures")),
        sa.UniqueConstraint("import_key", name=op.f("uq_service_closures_import_key")),
    )
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_user_id"), "socket_connections", ["user_id"], unique=False
    )
    op.create_table(
        "tariffs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("import_key", sa.Text(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "vehicle",
                "ticket",
                "guide",
                "admin",
                name="tarifftype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("name", postgresql.JSONB(), nullable=False),
        sa.Column("description", postgresql.JSONB(), nullable=False),
        sa.Column("price_idr", sa.BigInteger(), nullable=True),
        sa.Column("capacity", sa.Integer(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tariffs")),
        sa.UniqueConstraint("import_key", name=op.f("uq_tariffs_import_key")),
    )
    op.create_table(
        "throttle_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_throttle_counters")),
    )
    op.create_table(
        "training_videos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_training_videos")),
    )
    op.create_table(
        "transfer_zones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("import_key", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("road_km", sa.Integer(), nullable=False),
        sa.Column("min_duration_minutes", sa.Integer(), nullable=False),
        sa.Column("max_duration_minutes", sa.Integer(), nullable=False),
        sa.Column("car_price_idr", sa.BigInteger(), nullable=True),
        sa.Column("van_price_idr", sa.BigInteger(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transfer_zones")),
        sa.UniqueConstraint("import_key", name=op.f("uq_transfer_zones_import_key")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "locale",
            sa.Enum("en", "id", name="locale", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("push_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_agent", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
    )
    op.create_index(
        "ix_users_agents", "users", ["id"], unique=False, postgresql_where=sa.text("is_agent")
    )
    op.create_table(
        "verification_codes",
        sa.Column("auth_id_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("auth_id_hash", name=op.f("pk_verification_codes")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("title", postgresql.JSONB(), nullable=False),
        sa.Column("body", postgresql.JSONB(), nullable=False),
        sa.Column("data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("quoted_user_id", sa.Uuid(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_push_due_at"),
        "notifications",
        ["push_due_at"],
        unique=False,
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_quoted_user_id"),
        "notifications",
        ["quoted_user_id"],
        unique=False,
        postgresql_where=sa.text("quoted_user_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_photos_uploader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_uploader_id"), "photos", ["uploader_id"], unique=False)
    op.create_table(
        "training_modules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("import_key", sa.Text(), nullable=True),
        sa.Column("title", postgresql.JSONB(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("guide", "video", name="modulekind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("criterion", sa.Text(), nullable=False),
        sa.Column("body", postgresql.JSONB(), nullable=False),
        sa.Column("video_id", sa.Uuid(), nullable=True),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column("published", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["criterion"], ["compliance_criteria.key"], name=op.f("fk_training_modules_criterion")
        ),
        sa.ForeignKeyConstraint(
            ["video_id"], ["training_videos.id"], name=op.f("fk_training_modules_video_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_training_modules")),
        sa.UniqueConstraint("import_key", name=op.f("uq_training_modules_import_key")),
    )
    op.create_table(
        "device_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", "web", name="deviceplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_tokens")),
        sa.UniqueConstraint("token", name=op.f("uq_device_tokens_token")),
    )
    op.create_index(
        op.f("ix_device_tokens_session_id"), "device_tokens", ["session_id"], unique=False
    )
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", postgresql.JSONB(), nullable=False),
        sa.Column("description", postgresql.JSONB(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "recurrence",
            sa.Enum("none", "daily", "pawukon", name="recurrence", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("location_name", postgresql.JSONB(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("dress", postgresql.JSONB(), nullable=False),
        sa.Column("behaviour", postgresql.JSONB(), nullable=False),
        sa.Column("photography", postgresql.JSONB(), nullable=False),
        sa.Column("artwork", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("import_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name=op.f("ck_events_whole_location")),
        sa.CheckConstraint("end_at > start_at", name=op.f("ck_events_ends_after_start")),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_events_photo_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint("import_key", name=op.f("uq_events_import_key")),
    )
    op.create_index(op.f("ix_events_end_at"), "events", ["end_at"], unique=False)
    op.create_index(op.f("ix_events_photo_id"), "events", ["photo_id"], unique=False)
    op.create_table(
        "places",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "attraction",
                "beach",
                "cultural_site",
                "souvenir_shop",
                "eatery",
                name="placecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("description", postgresql.JSONB(), nullable=False),
        sa.Column("hours", postgresql.JSONB(), nullable=False),
        sa.Column("etiquette", postgresql.JSONB(), nullable=False),
        sa.Column("artwork", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("curated", "external", name="placesource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_places_photo_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
        sa.UniqueConstraint("external_id", name=op.f("uq_places_external_id")),
    )
    op.create_index(op.f("ix_places_photo_id"), "places", ["photo_id"], unique=False)
    op.create_table(
        "properties",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("hotel", "villa", "other", name="propertytype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("sla_minutes", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("wifi_name", sa.Text(), nullable=False),
        sa.Column("wifi_password", sa.Text(), nullable=False),
        sa.Column("house_notes", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_properties_photo_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_properties")),
    )
    op.create_index(op.f("ix_properties_photo_id"), "properties", ["photo_id"], unique=False)
    op.create_table(
        "training_progress",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("module_id", sa.Uuid(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["module_id"], ["training_modules.id"], name=op.f("fk_training_progress_module_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_training_progress_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "module_id", name=op.f("pk_training_progress")),
    )
    op.create_table(
        "audits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("auditor_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("scores", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("overall", sa.Integer(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("body_hash", sa.Text(), server_default="", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["auditor_id"], ["users.id"], name=op.f("fk_audits_auditor_id")),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_audits_property_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audits")),
        sa.UniqueConstraint("auditor_id", "client_id", name=op.f("uq_audits_auditor_id_client_id")),
    )
    op.create_index(
        op.f("ix_audits_property_id_date_created_at"),
        "audits",
        ["property_id", "date", "created_at"],
        unique=False,
    )
    op.create_table(
        "catalog_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "room_service",
                "food",
                "amenity",
                "cleaning",
                "maintenance",
                name="servicecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("name", postgresql.JSONB(), nullable=False),
        sa.Column("description", postgresql.JSONB(), nullable=False),
        sa.Column("section", postgresql.JSONB(), nullable=False),
        sa.Column("price_idr", sa.BigInteger(), nullable=False),
        sa.Column("dietary_tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "artwork",
            sa.Enum(
                "dish-ayam-betutu",
                "dish-club-sandwich",
                "dish-fruit-platter",
                "dish-gado-gado",
                "dish-grilled-fish",
                "dish-mie-goreng",
                "dish-nasi-goreng",
                "dish-pancakes",
                "dish-pizza",
                "dish-sate-lilit",
                "dish-smoothie-bowl",
                "drink-coconut",
                "drink-coffee",
                "drink-juice",
                name="itemartwork",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "icon",
            sa.Enum(
                "ac-unit",
                "bed",
                "free-breakfast",
                "cleaning-services",
                "local-bar",
                "crib",
                "pest-control",
                "iron",
                "local-laundry-service",
                "lightbulb",
                "luggage",
                "plumbing",
                "pool",
                "power",
                "restaurant",
                "room-service",
                "soap",
                "spa",
                "auto-awesome",
                "handyman",
                "dry-cleaning",
                "beach-access",
                "water-drop",
                "wifi",
                name="itemicon",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("quick_request", sa.Boolean(), nullable=False),
        sa.Column("available", sa.Boolean(), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_catalog_items_photo_id")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_catalog_items_property_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_items")),
    )
    op.create_index(op.f("ix_catalog_items_photo_id"), "catalog_items", ["photo_id"], unique=False)
    op.create_index(
        op.f("ix_catalog_items_property_id"), "catalog_items", ["property_id"], unique=False
    )
    op.create_table(
        "consultations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column("requested_slot", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "scheduled",
                "done",
                "cancelled",
                name="consultationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("agent_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("body_hash", sa.Text(), server_default="", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["agent_id"], ["users.id"], name=op.f("fk_consultations_agent_id")),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_consultations_property_id")
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["users.id"], name=op.f("fk_consultations_requester_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_consultations")),
        sa.UniqueConstraint(
            "requester_id", "client_id", name=op.f("uq_consultations_requester_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_consultations_property_id_created_at_id"),
        "consultations",
        ["property_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_consultations_status_created_at_id"),
        "consultations",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("staff", "manager", "agent", name="teamrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(role = 'agent') = (property_id IS NULL)",
            name=op.f("ck_invitations_property_matches_role"),
        ),
        sa.ForeignKeyConstraint(
            ["inviter_id"], ["users.id"], name=op.f("fk_invitations_inviter_id")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_invitations_property_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_invitations_token_hash")),
    )
    op.create_index(op.f("ix_invitations_email"), "invitations", ["email"], unique=False)
    op.create_index(op.f("ix_invitations_inviter_id"), "invitations", ["inviter_id"], unique=False)
    op.create_index(
        "ix_invitations_open",
        "invitations",
        ["property_id", "email"],
        unique=True,
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("accepted_at IS NULL"),
    )
    op.create_table(
        "saved_replies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("text", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_saved_replies_property_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_replies")),
    )
    op.create_index(
        op.f("ix_saved_replies_property_id"), "saved_replies", ["property_id"], unique=False
    )
    op.create_table(
        "service_hours",
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "room_service",
                "food",
                "amenity",
                "cleaning",
                "maintenance",
                name="servicecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("opens_at", sa.Time(), nullable=False),
        sa.Column("closes_at", sa.Time(), nullable=False),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_service_hours_property_id")
        ),
        sa.PrimaryKeyConstraint("property_id", "category", name=op.f("pk_service_hours")),
    )
    op.create_table(
        "staff_memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("staff", "manager", name="staffrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_staff_memberships_property_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_staff_memberships_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_memberships")),
        sa.UniqueConstraint(
            "user_id", "property_id", name=op.f("uq_staff_memberships_user_id_property_id")
        ),
    )
    op.create_index(
        op.f("ix_staff_memberships_property_id"), "staff_memberships", ["property_id"], unique=False
    )
    op.create_table(
        "stays",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("room", sa.Text(), nullable=False),
        sa.Column("room_name", sa.Text(), server_default="", nullable=False),
        sa.Column("guest_name", sa.Text(), nullable=False),
        sa.Column("guest_user_id", sa.Uuid(), nullable=True),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("check_in", sa.Date(), nullable=False),
        sa.Column("check_out", sa.Date(), nullable=False),
        sa.Column("scheduled_end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "active", "ended", name="staystatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["guest_user_id"], ["users.id"], name=op.f("fk_stays_guest_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_stays_property_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stays")),
        sa.UniqueConstraint("code", name=op.f("uq_stays_code")),
    )
    op.create_index(
        op.f("ix_stays_check_in"),
        "stays",
        ["check_in"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_stays_guest_user_id"), "stays", ["guest_user_id"], unique=False)
    op.create_index(
        op.f("ix_stays_property_id_scheduled_end_at_id"),
        "stays",
        ["property_id", "scheduled_end_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stays_scheduled_end_at"),
        "stays",
        ["scheduled_end_at"],
        unique=False,
        postgresql_where=sa.text("status <> 'ended'"),
    )
    op.create_table(
        "chat_threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("property", "support", name="threadkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("stay_id", sa.Uuid(), nullable=True),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("answered_sequence", sa.Integer(), nullable=False),
        sa.Column("waiting_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("alert_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("urgent", sa.Boolean(), nullable=False),
        sa.Column("has_shared_location", sa.Boolean(), nullable=False),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_chat_threads_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_chat_threads_property_id")
        ),
        sa.ForeignKeyConstraint(["stay_id"], ["stays.id"], name=op.f("fk_chat_threads_stay_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_chat_threads_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_threads")),
    )
    op.create_index(
        op.f("ix_chat_threads_alert_due_at"),
        "chat_threads",
        ["alert_due_at"],
        unique=False,
        postgresql_where=sa.text("alert_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_chat_threads_assignee_id"), "chat_threads", ["assignee_id"], unique=False
    )
    op.create_index(
        "ix_chat_threads_pinned",
        "chat_threads",
        ["property_id"],
        unique=False,
        postgresql_where=sa.text("urgent OR waiting_since IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_chat_threads_property_id_is_closed_last_message_at_id"),
        "chat_threads",
        ["property_id", "is_closed", "last_message_at", "id"],
        unique=False,
    )
    op.create_table(
        "compliance_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=True),
        sa.Column("audit_id", sa.Uuid(), nullable=True),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["audit_id"], ["audits.id"], name=op.f("fk_compliance_reports_audit_id")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_compliance_reports_property_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_compliance_reports")),
        sa.UniqueConstraint("audit_id", name=op.f("uq_compliance_reports_audit_id")),
        sa.UniqueConstraint(
            "property_id", "month", name=op.f("uq_compliance_reports_property_id_month")
        ),
    )
    op.create_table(
        "improvement_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("audit_id", sa.Uuid(), nullable=False),
        sa.Column("criterion", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("done_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["audit_id"], ["audits.id"], name=op.f("fk_improvement_actions_audit_id")
        ),
        sa.ForeignKeyConstraint(
            ["criterion"],
            ["compliance_criteria.key"],
            name=op.f("fk_improvement_actions_criterion"),
        ),
        sa.ForeignKeyConstraint(
            ["done_by_id"], ["users.id"], name=op.f("fk_improvement_actions_done_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_improvement_actions")),
    )
    op.create_index(
        op.f("ix_improvement_actions_audit_id"), "improvement_actions", ["audit_id"], unique=False
    )
    op.create_table(
        "service_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("stay_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("room", sa.Text(), nullable=False),
        sa.Column("room_name", sa.Text(), server_default="", nullable=False),
        sa.Column("guest_name", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "room_service",
                "food",
                "amenity",
                "cleaning",
                "maintenance",
                name="servicecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "channel",
            sa.Enum(
                "app",
                "phone",
                "desk",
                "walk_in",
                name="requestchannel",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("total_idr", sa.BigInteger(), nullable=False),
        sa.Column("note", sa.Text(), server_default="", nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("preferred_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "accepted",
                "in_progress",
                "completed",
                "rejected",
                "cancelled",
                name="requeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("assigned_to", sa.Uuid(), nullable=True),
        sa.Column("accepted_by", sa.Uuid(), nullable=True),
        sa.Column("reject_reason", postgresql.JSONB(), nullable=True),
        sa.Column("rating_stars", sa.Integer(), nullable=True),
        sa.Column("overdue_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("promised_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "alert_kind",
            sa.Enum(
                "overdue",
                "past_promised_at",
                "escalation",
                name="alertkind",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("alert_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("body_hash", sa.Text(), server_default="", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["accepted_by"], ["users.id"], name=op.f("fk_service_requests_accepted_by")
        ),
        sa.ForeignKeyConstraint(
            ["assigned_to"], ["users.id"], name=op.f("fk_service_requests_assigned_to")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_service_requests_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_service_requests_photo_id")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_service_requests_property_id")
        ),
        sa.ForeignKeyConstraint(
            ["stay_id"], ["stays.id"], name=op.f("fk_service_requests_stay_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_requests")),
        sa.UniqueConstraint(
            "created_by", "client_id", name=op.f("uq_service_requests_created_by_client_id")
        ),
    )
    op.create_index(
        op.f("ix_service_requests_alert_due_at"),
        "service_requests",
        ["alert_due_at"],
        unique=False,
        postgresql_where=sa.text("alert_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_service_requests_open",
        "service_requests",
        ["property_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_service_requests_photo_id"), "service_requests", ["photo_id"], unique=False
    )
    op.create_index(
        op.f("ix_service_requests_property_id_created_at_id"),
        "service_requests",
        ["property_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_stay_id_created_at_id"),
        "service_requests",
        ["stay_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "stay_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("stay_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["stay_id"], ["stays.id"], name=op.f("fk_stay_members_stay_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_stay_members_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stay_members")),
        sa.UniqueConstraint("user_id", "stay_id", name=op.f("uq_stay_members_user_id_stay_id")),
    )
    op.create_index(op.f("ix_stay_members_stay_id"), "stay_members", ["stay_id"], unique=False)
    op.create_table(
        "travel_bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("stay_id", sa.Uuid(), nullable=True),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "transfer",
                "vehicle",
                "ticket",
                "guide",
                "admin",
                "medical",
                name="bookingtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "details", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "estimate", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("product_name", postgresql.JSONB(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("party_size", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "quoted",
                "confirmed",
                "done",
                "cancelled",
                name="bookingstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("quote_idr", sa.BigInteger(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rating_stars", sa.Integer(), nullable=True),
        sa.Column(
            "payment_status",
            sa.Enum(
                "none",
                "pending",
                "paid",
                "failed",
                "expired",
                "refunded",
                name="paymentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("payment_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_payment_reported", sa.Boolean(), nullable=False),
        sa.Column("refund_due_idr", sa.BigInteger(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=True),
        sa.Column("contact_name", sa.Text(), nullable=False),
        sa.Column("contact_phone", sa.Text(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("body_hash", sa.Text(), server_default="", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_travel_bookings_provider_id")
        ),
        sa.ForeignKeyConstraint(["stay_id"], ["stays.id"], name=op.f("fk_travel_bookings_stay_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_travel_bookings_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_travel_bookings")),
        sa.UniqueConstraint("reference", name=op.f("uq_travel_bookings_reference")),
        sa.UniqueConstraint(
            "user_id", "client_id", name=op.f("uq_travel_bookings_user_id_client_id")
        ),
    )
    op.create_index(
        "ix_travel_bookings_closed_queue",
        "travel_bookings",
        ["start_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('done', 'cancelled')"),
    )
    op.create_index(
        "ix_travel_bookings_confirm_queue",
        "travel_bookings",
        ["start_at", "id"],
        unique=False,
        postgresql_where=sa.text(
            "status = 'quoted' AND (payment_status = 'paid' OR quote_idr = 0)"
        ),
    )
    op.create_index(
        op.f("ix_travel_bookings_payment_due_at"),
        "travel_bookings",
        ["payment_due_at"],
        unique=False,
        postgresql_where=sa.text("payment_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_travel_bookings_payment_queue",
        "travel_bookings",
        ["start_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_payment_reported"),
    )
    op.create_index(
        op.f("ix_travel_bookings_provider_id_rating_stars"),
        "travel_bookings",
        ["provider_id", "rating_stars"],
        unique=False,
        postgresql_where=sa.text("rating_stars IS NOT NULL"),
    )
    op.create_index(
        "ix_travel_bookings_quote_queue",
        "travel_bookings",
        ["start_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'requested'"),
    )
    op.create_index(
        "ix_travel_bookings_refund_queue",
        "travel_bookings",
        ["start_at", "id"],
        unique=False,
        postgresql_where=sa.text("refund_due_idr > 0"),
    )
    op.create_index(
        "ix_travel_bookings_unpaid_queue",
        "travel_bookings",
        ["start_at", "id"],
        unique=False,
        postgresql_where=sa.text(
            "status = 'quoted' AND payment_status NOT IN ('none', 'paid') AND NOT is_payment_reported"
        ),
    )
    op.create_index(
        "ix_travel_bookings_upcoming_queue",
        "travel_bookings",
        ["start_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'confirmed'"),
    )
    op.create_index(
        op.f("ix_travel_bookings_user_id_created_at_id"),
        "travel_bookings",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "booking_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "requested",
                "quoted",
                "confirmed",
                "done",
                "cancelled",
                "rated",
                "invoice_issued",
                "invoice_voided",
                "invoice_expired",
                "payment_reported",
                "payment_received",
                "payment_failed",
                "refund_due",
                "refunded",
                name="bookingeventkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("amount_idr", sa.BigInteger(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_booking_events_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["travel_bookings.id"], name=op.f("fk_booking_events_booking_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_events")),
        sa.UniqueConstraint(
            "booking_id", "sequence", name=op.f("uq_booking_events_booking_id_sequence")
        ),
    )
    op.create_table(
        "chat_read_cursors",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["chat_threads.id"],
            name=op.f("fk_chat_read_cursors_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_chat_read_cursors_user_id")
        ),
        sa.PrimaryKeyConstraint("thread_id", "user_id", name=op.f("pk_chat_read_cursors")),
    )
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("amount_idr", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "reported",
                "paid",
                "failed",
                "expired",
                "void",
                "refund_due",
                "refunded",
                name="invoicestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["travel_bookings.id"], name=op.f("fk_invoices_booking_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint("booking_id", "sequence", name=op.f("uq_invoices_booking_id_sequence")),
    )
    op.create_index(
        "uq_invoices_live",
        "invoices",
        ["booking_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('open', 'reported', 'paid')"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("guest", "team", name="chatside", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("translations", postgresql.JSONB(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column(
            "location_source",
            sa.Enum("phone", "property", name="locationsource", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("body_hash", sa.Text(), server_default="", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_messages_photo_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["chat_threads.id"],
            name=op.f("fk_messages_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
        sa.UniqueConstraint("thread_id", "sequence", name=op.f("uq_messages_thread_id_sequence")),
    )
    op.create_index(op.f("ix_messages_photo_id"), "messages", ["photo_id"], unique=False)
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["thread_id", "side"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "ratings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), server_default="", nullable=False),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "follow_up_status",
            sa.Enum("open", "closed", name="followupstatus", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("follow_up_note", sa.Text(), server_default="", nullable=False),
        sa.Column("follow_up_closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(request_id, booking_id) = 1", name=op.f("ck_ratings_one_subject")
        ),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_ratings_stars_range")),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["travel_bookings.id"], name=op.f("fk_ratings_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_ratings_property_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["service_requests.id"], name=op.f("fk_ratings_request_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_ratings_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ratings")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_ratings_booking_id")),
        sa.UniqueConstraint("request_id", name=op.f("uq_ratings_request_id")),
    )
    op.create_index(
        "ix_ratings_follow_ups",
        "ratings",
        ["property_id", "follow_up_status", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("follow_up_status IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_ratings_property_id_created_at"),
        "ratings",
        ["property_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_ratings_user_id"), "ratings", ["user_id"], unique=False)
    op.create_table(
        "request_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_request_notes_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["service_requests.id"], name=op.f("fk_request_notes_request_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_request_notes")),
    )
    op.create_index(
        op.f("ix_request_notes_author_id"), "request_notes", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_request_notes_request_id"), "request_notes", ["request_id"], unique=False
    )
    op.create_table(
        "request_status_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "accepted",
                "in_progress",
                "completed",
                "rejected",
                "cancelled",
                name="requeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_request_status_events_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["service_requests.id"],
            name=op.f("fk_request_status_events_request_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_request_status_events")),
    )
    op.create_index(
        op.f("ix_request_status_events_request_id"),
        "request_status_events",
        ["request_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_request_status_events_request_id"), table_name="request_status_events")
    op.drop_table("request_status_events")
    op.drop_index(op.f("ix_request_notes_request_id"), table_name="request_notes")
    op.drop_index(op.f("ix_request_notes_author_id"), table_name="request_notes")
    op.drop_table("request_notes")
    op.drop_index(op.f("ix_ratings_user_id"), table_name="ratings")
    op.drop_index(op.f("ix_ratings_property_id_created_at"), table_name="ratings")
    op.drop_index(
        "ix_ratings_follow_ups",
        table_name="ratings",
        postgresql_where=sa.text("follow_up_status IS NOT NULL"),
    )
    op.drop_table("ratings")
    op.drop_index(
        "ix_messages_unread", table_name="messages", postgresql_where=sa.text("read_at IS NULL")
    )
    op.drop_index(op.f("ix_messages_photo_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(
        "uq_invoices_live",
        table_name="invoices",
        postgresql_where=sa.text("status IN ('open', 'reported', 'paid')"),
    )
    op.drop_table("invoices")
    op.drop_table("chat_read_cursors")
    op.drop_table("booking_events")
    op.drop_index(op.f("ix_travel_bookings_user_id_created_at_id"), table_name="travel_bookings")
    op.drop_index(
        "ix_travel_bookings_upcoming_queue",
        table_name="travel_bookings",
        postgresql_where=sa.text("status = 'confirmed'"),
    )
    op.drop_index(
        "ix_travel_bookings_unpaid_queue",
        table_name="travel_bookings",
        postgresql_where=sa.text(
            "status = 'quoted' AND payment_status NOT IN ('none', 'paid') AND NOT is_payment_reported"
        ),
    )
    op.drop_index(
        "ix_travel_bookings_refund_queue",
        table_name="travel_bookings",
        postgresql_where=sa.text("refund_due_idr > 0"),
    )
    op.drop_index(
        "ix_travel_bookings_quote_queue",
        table_name="travel_bookings",
        postgresql_where=sa.text("status = 'requested'"),
    )
    op.drop_index(
        op.f("ix_travel_bookings_provider_id_rating_stars"),
        table_name="travel_bookings",
        postgresql_where=sa.text("rating_stars IS NOT NULL"),
    )
    op.drop_index(
        "ix_travel_bookings_payment_queue",
        table_name="travel_bookings",
        postgresql_where=sa.text("is_payment_reported"),
    )
    op.drop_index(
        op.f("ix_travel_bookings_payment_due_at"),
        table_name="travel_bookings",
        postgresql_where=sa.text("payment_due_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_travel_bookings_confirm_queue",
        table_name="travel_bookings",
        postgresql_where=sa.text(
            "status = 'quoted' AND (payment_status = 'paid' OR quote_idr = 0)"
        ),
    )
    op.drop_index(
        "ix_travel_bookings_closed_queue",
        table_name="travel_bookings",
        postgresql_where=sa.text("status IN ('done', 'cancelled')"),
    )
    op.drop_table("travel_bookings")
    op.drop_index(op.f("ix_stay_members_stay_id"), table_name="stay_members")
    op.drop_table("stay_members")
    op.drop_index(op.f("ix_service_requests_stay_id_created_at_id"), table_name="service_requests")
    op.drop_index(
        op.f("ix_service_requests_property_id_created_at_id"), table_name="service_requests"
    )
    op.drop_index(op.f("ix_service_requests_photo_id"), table_name="service_requests")
    op.drop_index(
        "ix_service_requests_open",
        table_name="service_requests",
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_service_requests_alert_due_at"),
        table_name="service_requests",
        postgresql_where=sa.text("alert_due_at IS NOT NULL"),
    )
    op.drop_table("service_requests")
    op.drop_index(op.f("ix_improvement_actions_audit_id"), table_name="improvement_actions")
    op.drop_table("improvement_actions")
    op.drop_table("compliance_reports")
    op.drop_index(
        op.f("ix_chat_threads_property_id_is_closed_last_message_at_id"), table_name="chat_threads"
    )
    op.drop_index(
        "ix_chat_threads_pinned",
        table_name="chat_threads",
        postgresql_where=sa.text("urgent OR waiting_since IS NOT NULL"),
    )
    op.drop_index(op.f("ix_chat_threads_assignee_id"), table_name="chat_threads")
    op.drop_index(
        op.f("ix_chat_threads_alert_due_at"),
        table_name="chat_threads",
        postgresql_where=sa.text("alert_due_at IS NOT NULL"),
    )
    op.drop_table("chat_threads")
    op.drop_index(
        op.f("ix_stays_scheduled_end_at"),
        table_name="stays",
        postgresql_where=sa.text("status <> 'ended'"),
    )
    op.drop_index(op.f("ix_stays_property_id_scheduled_end_at_id"), table_name="stays")
    op.drop_index(op.f("ix_stays_guest_user_id"), table_name="stays")
    op.drop_index(
        op.f("ix_stays_check_in"),
        table_name="stays",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_table("stays")
    op.drop_index(op.f("ix_staff_memberships_property_id"), table_name="staff_memberships")
    op.drop_table("staff_memberships")
    op.drop_table("service_hours")
    op.drop_index(op.f("ix_saved_replies_property_id"), table_name="saved_replies")
    op.drop_table("saved_replies")
    op.drop_index(
        "ix_invitations_open",
        table_name="invitations",
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("accepted_at IS NULL"),
    )
    op.drop_index(op.f("ix_invitations_inviter_id"), table_name="invitations")
    op.drop_index(op.f("ix_invitations_email"), table_name="invitations")
    op.drop_table("invitations")
    op.drop_index(op.f("ix_consultations_status_created_at_id"), table_name="consultations")
    op.drop_index(op.f("ix_consultations_property_id_created_at_id"), table_name="consultations")
    op.drop_table("consultations")
    op.drop_index(op.f("ix_catalog_items_property_id"), table_name="catalog_items")
    op.drop_index(op.f("ix_catalog_items_photo_id"), table_name="catalog_items")
    op.drop_table("catalog_items")
    op.drop_index(op.f("ix_audits_property_id_date_created_at"), table_name="audits")
    op.drop_table("audits")
    op.drop_table("training_progress")
    op.drop_index(op.f("ix_properties_photo_id"), table_name="properties")
    op.drop_table("properties")
    op.drop_index(op.f("ix_places_photo_id"), table_name="places")
    op.drop_table("places")
    op.drop_index(op.f("ix_events_photo_id"), table_name="events")
    op.drop_index(op.f("ix_events_end_at"), table_name="events")
    op.drop_table("events")
    op.drop_index(op.f("ix_device_tokens_user_id"), table_name="device_tokens")
    op.drop_index(op.f("ix_device_tokens_session_id"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_table("training_modules")
    op.drop_index(op.f("ix_photos_uploader_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_quoted_user_id"),
        table_name="notifications",
        postgresql_where=sa.text("quoted_user_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_notifications_push_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.drop_table("notifications")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("verification_codes")
    op.drop_index("ix_users_agents", table_name="users", postgresql_where=sa.text("is_agent"))
    op.drop_table("users")
    op.drop_table("transfer_zones")
    op.drop_table("training_videos")
    op.drop_table("throttle_counters")
    op.drop_table("tariffs")
    op.drop_index(op.f("ix_socket_connections_user_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_table("service_closures")
    op.drop_index(op.f("ix_providers_kind"), table_name="providers")
    op.drop_table("providers")
    op.drop_index(op.f("ix_outgoing_messages_due_at"), table_name="outgoing_messages")
    op.drop_table("outgoing_messages")
    op.drop_table("issued_stay_codes")
    op.drop_table("compliance_criteria")
