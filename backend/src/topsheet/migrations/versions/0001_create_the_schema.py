"""Create the schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "hostels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("free", "pro", "proPlus", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "default_language",
            sa.Enum("en", "it", "es", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("board_date", sa.Date(), nullable=False),
        sa.Column("next_reset_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hostels")),
        sa.UniqueConstraint("code", name=op.f("uq_hostels_code")),
    )
    op.create_table(
        "sign_in_throttles",
        sa.Column("login_digest", sa.Text(), nullable=False),
        sa.Column("failure_times", sa.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("login_digest", name=op.f("pk_sign_in_throttles")),
    )
    op.create_table(
        "floors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hostel_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["hostel_id"], ["hostels.id"], name=op.f("fk_floors_hostel_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_floors")),
    )
    op.create_index(op.f("ix_floors_hostel_id"), "floors", ["hostel_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("manager", "housekeeper", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("username", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("en", "it", "es", name="language", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hostel_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["hostel_id"], ["hostels.id"], name=op.f("fk_users_hostel_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("hostel_id", "username", name=op.f("uq_users_hostel_id_username")),
    )
    op.create_index(op.f("ix_users_hostel_id"), "users", ["hostel_id"], unique=False)
    op.create_table(
        "credentials",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("must_change", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_credentials_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_credentials")),
    )
    op.create_table(
        "password_reset_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("hostel_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["hostel_id"],
            ["hostels.id"],
            name=op.f("fk_password_reset_codes_hostel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_password_reset_codes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_reset_codes")),
        sa.UniqueConstraint("user_id", name=op.f("uq_password_reset_codes_user_id")),
    )
    op.create_index(
        op.f("ix_password_reset_codes_hostel_id"),
        "password_reset_codes",
        ["hostel_id"],
        unique=False,
    )
    op.create_table(
        "rooms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("floor_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("dorm", "private", name="roomtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hostel_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["floor_id"], ["floors.id"], name=op.f("fk_rooms_floor_id")),
        sa.ForeignKeyConstraint(
            ["hostel_id"], ["hostels.id"], name=op.f("fk_rooms_hostel_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rooms")),
    )
    op.create_index(op.f("ix_rooms_floor_id"), "rooms", ["floor_id"], unique=False)
    op.create_index(op.f("ix_rooms_hostel_id"), "rooms", ["hostel_id"], unique=False)
    op.create_index(
        "uq_rooms_name",
        "rooms",
        ["hostel_id", sa.literal_column("lower(name)")],
        unique=True,
        postgresql_where="archived_at IS NULL",
    )
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("hostel_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_uploads_author_id")),
        sa.ForeignKeyConstraint(
            ["hostel_id"], ["hostels.id"], name=op.f("fk_uploads_hostel_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    op.create_index(op.f("ix_uploads_hostel_id"), "uploads", ["hostel_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("hostel_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["hostel_id"],
            ["hostels.id"],
            name=op.f("fk_user_sessions_hostel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
        sa.UniqueConstraint("push_token", name=op.f("uq_user_sessions_push_token")),
    )
    op.create_index(
        op.f("ix_user_sessions_hostel_id"), "user_sessions", ["hostel_id"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("board_date", sa.Date(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("housekeeper_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=True),
        sa.Column("is_whole_room", sa.Boolean(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hostel_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_assignments_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["hostel_id"], ["hostels.id"], name=op.f("fk_assignments_hostel_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["housekeeper_id"], ["users.id"], name=op.f("fk_assignments_housekeeper_id")
        ),
        sa.ForeignKeyConstraint(["room_id"], ["rooms.id"], name=op.f("fk_assignments_room_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assignments")),
    )
    op.create_index(op.f("ix_assignments_hostel_id"), "assignments", ["hostel_id"], unique=False)
    op.create_index(
        op.f("ix_assignments_hostel_id_board_date"),
        "assignments",
        ["hostel_id", "board_date"],
        unique=False,
    )
    op.create_index(
        "uq_assignments_open",
        "assignments",
        ["room_id", "board_date", "housekeeper_id"],
        unique=True,
        postgresql_where="closed_at IS NULL",
    )
    op.create_table(
        "beds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "stayOver",
                "toClean",
                "lateCheckout",
                "earlyCheckin",
                name="bedstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "clean_status",
            sa.Enum("pending", "clean", name="cleanstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_unused", sa.Boolean(), nullable=False),
        sa.Column("cleaned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cleaned_by_id", sa.Uuid(), nullable=True),
        sa.Column("state_written_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("clean_status_written_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("was_dirty_yesterday", sa.Boolean(), nullable=False),
        sa.Column("stay_over_nights", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hostel_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "clean_status = 'clean' OR (cleaned_by_id IS NULL AND NOT is_unused)",
            name=op.f("ck_beds_pending_has_no_credit"),
        ),
        sa.ForeignKeyConstraint(
            ["cleaned_by_id"], ["users.id"], name=op.f("fk_beds_cleaned_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["hostel_id"], ["hostels.id"], name=op.f("fk_beds_hostel_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["room_id"], ["rooms.id"], name=op.f("fk_beds_room_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_beds")),
    )
    op.create_index(op.f("ix_beds_hostel_id"), "beds", ["hostel_id"], unique=False)
    op.create_index(op.f("ix_beds_room_id"), "beds", ["room_id"], unique=False)
    op.create_index(
        "uq_beds_label",
        "beds",
        ["room_id", sa.literal_column("lower(label)")],
        unique=True,
        postgresql_where="archived_at IS NULL",
    )
    op.create_table(
        "extra_room_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("housekeeper_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="requeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("resolved_by_id", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("approved_room_id", sa.Uuid(), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("hostel_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["approved_room_id"], ["rooms.id"], name=op.f("fk_extra_room_requests_approved_room_id")
        ),
        sa.ForeignKeyConstraint(
            ["hostel_id"],
            ["hostels.id"],
            name=op.f("fk_extra_room_requests_hostel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["housekeeper_id"], ["users.id"], name=op.f("fk_extra_room_requests_housekeeper_id")
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"],
            ["uploads.id"],
            name=op.f("fk_extra_room_requests_photo_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["resolved_by_id"], ["users.id"], name=op.f("fk_extra_room_requests_resolved_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_extra_room_requests")),
        sa.UniqueConstraint(
            "housekeeper_id",
            "idempotency_key",
            name=op.f("uq_extra_room_requests_housekeeper_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_extra_room_requests_hostel_id"), "extra_room_requests", ["hostel_id"], unique=False
    )
    op.create_index(
        op.f("ix_extra_room_requests_photo_id"), "extra_room_requests", ["photo_id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "roomCleaned",
                "noteAdded",
                "extraTime",
                "requestNew",
                "requestResolved",
                "assigned",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=True),
        sa.Column("board_date", sa.Date(), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("room_count", sa.Integer(), nullable=False),
        sa.Column("is_removal", sa.Boolean(), nullable=False),
        sa.Column("hostel_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(
            ["hostel_id"],
            ["hostels.id"],
            name=op.f("fk_notifications_hostel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_notifications_recipient_id")
        ),
        sa.ForeignKeyConstraint(["room_id"], ["rooms.id"], name=op.f("fk_notifications_room_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_hostel_id"), "notifications", ["hostel_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_recipient_id_created_at_id"),
        "notifications",
        ["recipient_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["recipient_id"],
        unique=False,
        postgresql_where="NOT read",
    )
    op.create_index(
        "uq_notifications_room_cleaned",
        "notifications",
        ["room_id", "board_date", "recipient_id"],
        unique=True,
        postgresql_where="kind = 'roomCleaned'",
    )
    op.create_table(
        "assigned_beds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("bed_id", sa.Uuid(), nullable=False),
        sa.Column("board_date", sa.Date(), nullable=False),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hostel_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignment_id"], ["assignments.id"], name=op.f("fk_assigned_beds_assignment_id")
        ),
        sa.ForeignKeyConstraint(["bed_id"], ["beds.id"], name=op.f("fk_assigned_beds_bed_id")),
        sa.ForeignKeyConstraint(
            ["hostel_id"],
            ["hostels.id"],
            name=op.f("fk_assigned_beds_hostel_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assigned_beds")),
    )
    op.create_index(
        op.f("ix_assigned_beds_assignment_id"), "assigned_beds", ["assignment_id"], unique=False
    )
    op.create_index(
        op.f("ix_assigned_beds_bed_id_board_date"),
        "assigned_beds",
        ["bed_id", "board_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assigned_beds_hostel_id"), "assigned_beds", ["hostel_id"], unique=False
    )
    op.create_index(
        op.f("ix_assigned_beds_hostel_id_board_date"),
        "assigned_beds",
        ["hostel_id", "board_date"],
        unique=False,
    )
    op.create_index(
        "uq_assigned_beds_held",
        "assigned_beds",
        ["bed_id", "board_date"],
        unique=True,
        postgresql_where="released_at IS NULL",
    )
    op.create_table(
        "bed_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("bed_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("board_date", sa.Date(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "stayOver",
                "toClean",
                "lateCheckout",
                "earlyCheckin",
                name="bedstate",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "clean_status",
            sa.Enum("pending", "clean", name="cleanstatus", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("is_unused", sa.Boolean(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "applied",
                "superseded",
                "expired",
                "forbidden",
                name="writeoutcome",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("hostel_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_bed_events_author_id")),
        sa.ForeignKeyConstraint(["bed_id"], ["beds.id"], name=op.f("fk_bed_events_bed_id")),
        sa.ForeignKeyConstraint(
            ["hostel_id"], ["hostels.id"], name=op.f("fk_bed_events_hostel_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bed_events")),
        sa.UniqueConstraint(
            "author_id",
            "idempotency_key",
            "bed_id",
            name=op.f("uq_bed_events_author_id_idempotency_key_bed_id"),
        ),
    )
    op.create_index(
        op.f("ix_bed_events_bed_id_board_date"),
        "bed_events",
        ["bed_id", "board_date"],
        unique=False,
    )
    op.create_index(op.f("ix_bed_events_hostel_id"), "bed_events", ["hostel_id"], unique=False)
    op.create_index(
        op.f("ix_bed_events_hostel_id_board_date"),
        "bed_events",
        ["hostel_id", "board_date"],
        unique=False,
    )
    op.create_table(
        "extra_times",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("board_date", sa.Date(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("hostel_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignment_id"], ["assignments.id"], name=op.f("fk_extra_times_assignment_id")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_extra_times_author_id")),
        sa.ForeignKeyConstraint(
            ["hostel_id"], ["hostels.id"], name=op.f("fk_extra_times_hostel_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["room_id"], ["rooms.id"], name=op.f("fk_extra_times_room_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_extra_times")),
        sa.UniqueConstraint(
            "author_id", "idempotency_key", name=op.f("uq_extra_times_author_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_extra_times_assignment_id"), "extra_times", ["assignment_id"], unique=False
    )
    op.create_index(op.f("ix_extra_times_hostel_id"), "extra_times", ["hostel_id"], unique=False)
    op.create_index(
        op.f("ix_extra_times_hostel_id_board_date"),
        "extra_times",
        ["hostel_id", "board_date"],
        unique=False,
    )
    op.create_table(
        "notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("bed_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("board_date", sa.Date(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "preset",
            sa.Enum(
                "guestStillHere",
                "belongingsLeft",
                "outOfLinen",
                "somethingBroken",
                name="notepreset",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("maintenance", sa.Boolean(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("hostel_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_notes_author_id")),
        sa.ForeignKeyConstraint(["bed_id"], ["beds.id"], name=op.f("fk_notes_bed_id")),
        sa.ForeignKeyConstraint(
            ["hostel_id"], ["hostels.id"], name=op.f("fk_notes_hostel_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["uploads.id"], name=op.f("fk_notes_photo_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["room_id"], ["rooms.id"], name=op.f("fk_notes_room_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notes")),
        sa.UniqueConstraint(
            "author_id", "idempotency_key", name=op.f("uq_notes_author_id_idempotency_key")
        ),
    )
    op.create_index(op.f("ix_notes_hostel_id"), "notes", ["hostel_id"], unique=False)
    op.create_index(
        op.f("ix_notes_hostel_id_board_date"), "notes", ["hostel_id", "board_date"], unique=False
    )
    op.create_index(op.f("ix_notes_photo_id"), "notes", ["photo_id"], unique=False)
    op.create_table(
        "maintenance_tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "inProgress", "fixed", name="ticketstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("hostel_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["hostel_id"],
            ["hostels.id"],
            name=op.f("fk_maintenance_tickets_hostel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["note_id"], ["notes.id"], name=op.f("fk_maintenance_tickets_note_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_maintenance_tickets")),
        sa.UniqueConstraint("note_id", name=op.f("uq_maintenance_tickets_note_id")),
    )
    op.create_index(
        op.f("ix_maintenance_tickets_hostel_id"), "maintenance_tickets", ["hostel_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_maintenance_tickets_hostel_id"), table_name="maintenance_tickets")
    op.drop_table("maintenance_tickets")
    op.drop_index(op.f("ix_notes_photo_id"), table_name="notes")
    op.drop_index(op.f("ix_notes_hostel_id_board_date"), table_name="notes")
    op.drop_index(op.f("ix_notes_hostel_id"), table_name="notes")
    op.drop_table("notes")
    op.drop_index(op.f("ix_extra_times_hostel_id_board_date"), table_name="extra_times")
    op.drop_index(op.f("ix_extra_times_hostel_id"), table_name="extra_times")
    op.drop_index(op.f("ix_extra_times_assignment_id"), table_name="extra_times")
    op.drop_table("extra_times")
    op.drop_index(op.f("ix_bed_events_hostel_id_board_date"), table_name="bed_events")
    op.drop_index(op.f("ix_bed_events_hostel_id"), table_name="bed_events")
    op.drop_index(op.f("ix_bed_events_bed_id_board_date"), table_name="bed_events")
    op.drop_table("bed_events")
    op.drop_index(
        "uq_assigned_beds_held", table_name="assigned_beds", postgresql_where="released_at IS NULL"
    )
    op.drop_index(op.f("ix_assigned_beds_hostel_id_board_date"), table_name="assigned_beds")
    op.drop_index(op.f("ix_assigned_beds_hostel_id"), table_name="assigned_beds")
    op.drop_index(op.f("ix_assigned_beds_bed_id_board_date"), table_name="assigned_beds")
    op.drop_index(op.f("ix_assigned_beds_assignment_id"), table_name="assigned_beds")
    op.drop_table("assigned_beds")
    op.drop_index(
        "uq_notifications_room_cleaned",
        table_name="notifications",
        postgresql_where="kind = 'roomCleaned'",
    )
    op.drop_index(
        "ix_notifications_unread", table_name="notifications", postgresql_where="NOT read"
    )
    op.drop_index(op.f("ix_notifications_recipient_id_created_at_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_hostel_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_extra_room_requests_photo_id"), table_name="extra_room_requests")
    op.drop_index(op.f("ix_extra_room_requests_hostel_id"), table_name="extra_room_requests")
    op.drop_table("extra_room_requests")
    op.drop_index("uq_beds_label", table_name="beds", postgresql_where="archived_at IS NULL")
    op.drop_index(op.f("ix_beds_room_id"), table_name="beds")
    op.drop_index(op.f("ix_beds_hostel_id"), table_name="beds")
    op.drop_table("beds")
    op.drop_index(
        "uq_assignments_open", table_name="assignments", postgresql_where="closed_at IS NULL"
    )
    op.drop_index(op.f("ix_assignments_hostel_id_board_date"), table_name="assignments")
    op.drop_index(op.f("ix_assignments_hostel_id"), table_name="assignments")
    op.drop_table("assignments")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_index(op.f("ix_user_sessions_hostel_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_uploads_hostel_id"), table_name="uploads")
    op.drop_table("uploads")
    op.drop_index("uq_rooms_name", table_name="rooms", postgresql_where="archived_at IS NULL")
    op.drop_index(op.f("ix_rooms_hostel_id"), table_name="rooms")
    op.drop_index(op.f("ix_rooms_floor_id"), table_name="rooms")
    op.drop_table("rooms")
    op.drop_index(op.f("ix_password_reset_codes_hostel_id"), table_name="password_reset_codes")
    op.drop_table("password_reset_codes")
    op.drop_table("credentials")
    op.drop_index(op.f("ix_users_hostel_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_floors_hostel_id"), table_name="floors")
    op.drop_table("floors")
    op.drop_table("sign_in_throttles")
    op.drop_table("hostels")
