"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenges")),
    )
    op.create_table(
        "cities",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cities")),
    )
    op.create_index(
        op.f("ix_cities_key"),
        "cities",
        ["key"],
        unique=False,
        postgresql_ops={"key": "text_pattern_ops"},
    )
    op.create_index(op.f("ix_cities_lat"), "cities", ["lat"], unique=False)
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("headline", sa.Text(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("skills", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("skill_ids", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("interests", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("interest_ids", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("goals", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("city_key", sa.Text(), nullable=True),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column("avatar_id", sa.Uuid(), nullable=True),
        sa.Column("location_sharing", sa.Boolean(), nullable=False),
        sa.Column("email_notifications", sa.Boolean(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("free", "creators", "pro", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("plan_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("trust_score", sa.Integer(), nullable=False),
        sa.Column("is_moderator", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("trust_score BETWEEN 0 AND 1000", name=op.f("ck_members_trust_score")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
    )
    op.create_index(
        "ix_members_skills",
        "members",
        ["id"],
        unique=False,
        postgresql_include=["skill_ids", "trust_score"],
        postgresql_where=sa.text(
            "display_name IS NOT NULL AND suspended_at IS NULL AND deleted_at IS NULL"
        ),
    )
    op.create_index(
        "uq_members_email",
        "members",
        ["email"],
        unique=True,
        postgresql_where=sa.text("email IS NOT NULL"),
    )
    op.create_table(
        "outgoing_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_content", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mail")),
    )
    op.create_index(
        op.f("ix_outgoing_mail_next_attempt_at"), "outgoing_mail", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "rate_limit_windows",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_windows")),
    )
    op.create_table(
        "tags",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("skill_rank", sa.Integer(), nullable=True),
        sa.Column("interest_rank", sa.Integer(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tags")),
        sa.UniqueConstraint("key", name=op.f("uq_tags_key")),
    )
    op.create_index(op.f("ix_tags_interest_rank"), "tags", ["interest_rank"], unique=False)
    op.create_index(op.f("ix_tags_skill_rank"), "tags", ["skill_rank"], unique=False)
    op.create_table(
        "usage_totals",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("day", "name", name=op.f("pk_usage_totals")),
    )
    op.create_table(
        "avatars",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("jpeg", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_avatars_member_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_avatars")),
        sa.UniqueConstraint("member_id", name=op.f("uq_avatars_member_id")),
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["blocked_id"], ["members.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["members.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "collaborations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "project",
                "business",
                "career_growth",
                "research",
                name="collaborationtype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("need", sa.Text(), nullable=False),
        sa.Column("topics", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("topic_ids", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("remote", sa.Boolean(), nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("city_key", sa.Text(), nullable=True),
        sa.Column(
            "model",
            sa.Enum(
                "equity",
                "paid",
                "revenue_share",
                "volunteer",
                "learning",
                name="collaborationmodel",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("terms_note", sa.Text(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("target_end_date", sa.Date(), nullable=True),
        sa.Column("owner_responsibilities", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "open",
                "in_progress",
                "completed",
                "cancelled",
                name="collaborationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "target_end_date >= start_date", name=op.f("ck_collaborations_date_order")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["members.id"], name=op.f("fk_collaborations_owner_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_collaborations")),
    )
    op.create_index(
        op.f("ix_collaborations_owner_id"), "collaborations", ["owner_id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "application_received",
                "application_accepted",
                "application_declined",
                "invited",
                "removed",
                "member_left",
                "task_assigned",
                "collaboration_started",
                "collaboration_completed",
                "collaboration_cancelled",
                "answer_posted",
                "answer_accepted",
                "endorsed",
                "post_hidden",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("subject_title", sa.Text(), nullable=False),
        sa.Column("detail", sa.Text(), nullable=True),
        sa.Column("role_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["members.id"], name=op.f("fk_notifications_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_notifications_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_member_id_created_at_id"),
        "notifications",
        ["member_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_subject_id"), "notifications", ["subject_id"], unique=False
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["member_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "privacy_settings",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "field",
            sa.Enum(
                "headline",
                "bio",
                "city",
                "skills",
                "collaborations",
                "endorsements",
                name="privacyfield",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "visibility",
            sa.Enum("public", "members", "hidden", name="visibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_privacy_settings_member_id")
        ),
        sa.PrimaryKeyConstraint("member_id", "field", name=op.f("pk_privacy_settings")),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "thread",
                "answer",
                "message",
                "member",
                "collaboration",
                name="reporttargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "upheld", "dismissed", name="reportstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["members.id"], name=op.f("fk_reports_author_id")),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["members.id"], name=op.f("fk_reports_reporter_id")
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["members.id"], name=op.f("fk_reports_reviewer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "target_id",
            "target_type",
            "reporter_id",
            name=op.f("uq_reports_target_id_target_type_reporter_id"),
        ),
    )
    op.create_index(op.f("ix_reports_author_id"), "reports", ["author_id"], unique=False)
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_reports_status"), "reports", ["status"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("is_email_verified", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_sessions_member_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_member_id"), "sessions", ["member_id"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("next_product_id", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "active",
                "grace_period",
                "inactive",
                name="subscriptionstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_subscriptions_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "store", "external_id", name=op.f("uq_subscriptions_store_external_id")
        ),
    )
    op.create_index(
        op.f("ix_subscriptions_member_id"), "subscriptions", ["member_id"], unique=False
    )
    op.create_index(
        op.f("ix_subscriptions_next_check_at"), "subscriptions", ["next_check_at"], unique=False
    )
    op.create_table(
        "threads",
        sa.Column(
            "kind",
            sa.Enum(
                "question",
                "advice",
                "feedback",
                "insight",
                "validation",
                name="threadkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("tag_ids", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("accepted_answer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "has_accepted_answer",
            sa.Boolean(),
            sa.Computed(
                "accepted_answer_id IS NOT NULL",
            ),
            nullable=False,
        ),
        sa.Column("answer_count", sa.Integer(), nullable=False),
        sa.Column("total_upvotes", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("upvotes", sa.Integer(), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("removed", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["members.id"], name=op.f("fk_threads_author_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint("accepted_answer_id", name=op.f("uq_threads_accepted_answer_id")),
    )
    op.create_index(op.f("ix_threads_author_id"), "threads", ["author_id"], unique=False)
    op.create_index("ix_threads_newest", "threads", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_threads_search_vector"),
        "threads",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_threads_tag_ids"),
        "threads",
        ["tag_ids"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"tag_ids": "gin__int_ops"},
    )
    op.create_index(
        "ix_threads_useful",
        "threads",
        ["total_upvotes", "has_accepted_answer", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "upvotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_upvotes_member_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_upvotes")),
        sa.UniqueConstraint("post_id", "member_id", name=op.f("uq_upvotes_post_id_member_id")),
    )
    op.create_index(op.f("ix_upvotes_member_id"), "upvotes", ["member_id"], unique=False)
    op.create_table(
        "answers",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("upvotes", sa.Integer(), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("removed", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["members.id"], name=op.f("fk_answers_author_id")),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_answers_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_answers")),
    )
    op.create_index(op.f("ix_answers_author_id"), "answers", ["author_id"], unique=False)
    op.create_index(op.f("ix_answers_thread_id"), "answers", ["thread_id"], unique=False)
    op.create_table(
        "completion_views",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("collaboration_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["collaboration_id"],
            ["collaborations.id"],
            name=op.f("fk_completion_views_collaboration_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_completion_views_member_id")
        ),
        sa.PrimaryKeyConstraint("member_id", "collaboration_id", name=op.f("pk_completion_views")),
    )
    op.create_table(
        "dismissals",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("collaboration_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["collaboration_id"],
            ["collaborations.id"],
            name=op.f("fk_dismissals_collaboration_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_dismissals_member_id")
        ),
        sa.PrimaryKeyConstraint("member_id", "collaboration_id", name=op.f("pk_dismissals")),
    )
    op.create_index(
        op.f("ix_dismissals_collaboration_id"), "dismissals", ["collaboration_id"], unique=False
    )
    op.create_table(
        "endorsements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("to_id", sa.Uuid(), nullable=False),
        sa.Column("collaboration_id", sa.Uuid(), nullable=False),
        sa.Column("skill", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("from_id <> to_id", name=op.f("ck_endorsements_different_members")),
        sa.ForeignKeyConstraint(
            ["collaboration_id"],
            ["collaborations.id"],
            name=op.f("fk_endorsements_collaboration_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["from_id"], ["members.id"], name=op.f("fk_endorsements_from_id")),
        sa.ForeignKeyConstraint(["to_id"], ["members.id"], name=op.f("fk_endorsements_to_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_endorsements")),
        sa.UniqueConstraint(
            "collaboration_id",
            "from_id",
            "to_id",
            name=op.f("uq_endorsements_collaboration_id_from_id_to_id"),
        ),
    )
    op.create_index(op.f("ix_endorsements_from_id"), "endorsements", ["from_id"], unique=False)
    op.create_index(op.f("ix_endorsements_to_id"), "endorsements", ["to_id"], unique=False)
    op.create_table(
        "listing_documents",
        sa.Column("collaboration_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_owner_suspended", sa.Boolean(), nullable=False),
        sa.Column("remote", sa.Boolean(), nullable=False),
        sa.Column("open_skill_ids", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("topic_ids", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("city_key", sa.Text(), nullable=True),
        sa.Column("pro_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "project",
                "business",
                "career_growth",
                "research",
                name="collaborationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "model",
            sa.Enum(
                "equity",
                "paid",
                "revenue_share",
                "volunteer",
                "learning",
                name="collaborationmodel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("open_seats", sa.Integer(), nullable=False),
        sa.Column("open_skills", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.ForeignKeyConstraint(
            ["collaboration_id"],
            ["collaborations.id"],
            name=op.f("fk_listing_documents_collaboration_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("collaboration_id", name=op.f("pk_listing_documents")),
    )
    op.create_index(
        op.f("ix_listing_documents_owner_id"), "listing_documents", ["owner_id"], unique=False
    )
    op.create_index(
        op.f("ix_listing_documents_search_vector"),
        "listing_documents",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "listings",
        sa.Column("collaboration_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_owner_suspended", sa.Boolean(), nullable=False),
        sa.Column("remote", sa.Boolean(), nullable=False),
        sa.Column("open_skill_ids", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("topic_ids", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("city_key", sa.Text(), nullable=True),
        sa.Column("pro_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "project",
                "business",
                "career_growth",
                "research",
                name="collaborationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "model",
            sa.Enum(
                "equity",
                "paid",
                "revenue_share",
                "volunteer",
                "learning",
                name="collaborationmodel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("open_role_count", sa.Integer(), nullable=False),
        sa.Column("role_skill_ids", postgresql.ARRAY(sa.Integer(), dimensions=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["collaboration_id"],
            ["collaborations.id"],
            name=op.f("fk_listings_collaboration_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("collaboration_id", name=op.f("pk_listings")),
    )
    op.create_index(op.f("ix_listings_owner_id"), "listings", ["owner_id"], unique=False)
    op.create_index(op.f("ix_listings_published_at"), "listings", ["published_at"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("collaboration_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "sent_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["members.id"], name=op.f("fk_messages_author_id")),
        sa.ForeignKeyConstraint(
            ["collaboration_id"],
            ["collaborations.id"],
            name=op.f("fk_messages_collaboration_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "author_id",
            "client_id",
            "collaboration_id",
            name=op.f("uq_messages_author_id_client_id_collaboration_id"),
        ),
        sa.UniqueConstraint(
            "collaboration_id", "sequence", name=op.f("uq_messages_collaboration_id_sequence")
        ),
    )
    op.create_table(
        "milestones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("collaboration_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["collaboration_id"],
            ["collaborations.id"],
            name=op.f("fk_milestones_collaboration_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_milestones")),
    )
    op.create_index(
        op.f("ix_milestones_collaboration_id"), "milestones", ["collaboration_id"], unique=False
    )
    op.create_table(
        "read_markers",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("collaboration_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["collaboration_id"],
            ["collaborations.id"],
            name=op.f("fk_read_markers_collaboration_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_read_markers_member_id")
        ),
        sa.PrimaryKeyConstraint("member_id", "collaboration_id", name=op.f("pk_read_markers")),
    )
    op.create_table(
        "roles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("collaboration_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("skills", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("skill_ids", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("seats", sa.Integer(), nullable=False),
        sa.Column("filled", sa.Integer(), nullable=False),
        sa.Column("hours_per_week", sa.Integer(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("filled BETWEEN 0 AND seats", name=op.f("ck_roles_filled")),
        sa.CheckConstraint("seats BETWEEN 1 AND 20", name=op.f("ck_roles_seats")),
        sa.ForeignKeyConstraint(
            ["collaboration_id"],
            ["collaborations.id"],
            name=op.f("fk_roles_collaboration_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_roles")),
    )
    op.create_index(op.f("ix_roles_collaboration_id"), "roles", ["collaboration_id"], unique=False)
    op.create_table(
        "saved_collaborations",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("collaboration_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["collaboration_id"],
            ["collaborations.id"],
            name=op.f("fk_saved_collaborations_collaboration_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_saved_collaborations_member_id")
        ),
        sa.PrimaryKeyConstraint(
            "member_id", "collaboration_id", name=op.f("pk_saved_collaborations")
        ),
    )
    op.create_index(
        op.f("ix_saved_collaborations_collaboration_id"),
        "saved_collaborations",
        ["collaboration_id"],
        unique=False,
    )
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_socket_connections_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_socket_connections_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_member_id"), "socket_connections", ["member_id"], unique=False
    )
    op.create_index(
        op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"], unique=False
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("collaboration_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column(
            "state",
            sa.Enum("todo", "doing", "done", name="taskstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["assignee_id"], ["members.id"], name=op.f("fk_tasks_assignee_id")),
        sa.ForeignKeyConstraint(
            ["collaboration_id"],
            ["collaborations.id"],
            name=op.f("fk_tasks_collaboration_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["creator_id"], ["members.id"], name=op.f("fk_tasks_creator_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
        sa.UniqueConstraint(
            "collaboration_id", "client_id", name=op.f("uq_tasks_collaboration_id_client_id")
        ),
    )
    op.create_index(op.f("ix_tasks_assignee_id"), "tasks", ["assignee_id"], unique=False)
    op.create_index(op.f("ix_tasks_creator_id"), "tasks", ["creator_id"], unique=False)
    op.create_table(
        "trust_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "collab_completed",
                "task_done",
                "answer_accepted",
                "upvote_received",
                "endorsement",
                "report_upheld",
                name="trusteventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("collaboration_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["collaboration_id"],
            ["collaborations.id"],
            name=op.f("fk_trust_events_collaboration_id"),
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_trust_events_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trust_events")),
        sa.UniqueConstraint(
            "source_id", "kind", "member_id", name=op.f("uq_trust_events_source_id_kind_member_id")
        ),
    )
    op.create_index(
        op.f("ix_trust_events_collaboration_id"), "trust_events", ["collaboration_id"], unique=False
    )
    op.create_index(
        op.f("ix_trust_events_member_id_created_at"),
        "trust_events",
        ["member_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trust_events_member_id_kind_created_at"),
        "trust_events",
        ["member_id", "kind", "created_at"],
        unique=False,
        postgresql_include=["points"],
    )
    op.create_table(
        "applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("collaboration_id", sa.Uuid(), nullable=False),
        sa.Column("role_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("pitch", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "withdrawn",
                name="applicationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("decline_note", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["collaboration_id"],
            ["collaborations.id"],
            name=op.f("fk_applications_collaboration_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_applications_member_id")
        ),
        sa.ForeignKeyConstraint(["role_id"], ["roles.id"], name=op.f("fk_applications_role_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_applications")),
    )
    op.create_index(
        op.f("ix_applications_collaboration_id_status_created_at"),
        "applications",
        ["collaboration_id", "status", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_applications_member_id"), "applications", ["member_id"], unique=False)
    op.create_index(op.f("ix_applications_role_id"), "applications", ["role_id"], unique=False)
    op.create_index(
        "uq_applications_pending",
        "applications",
        ["role_id", "member_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("role_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("dismissed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_invitations_member_id")
        ),
        sa.ForeignKeyConstraint(["role_id"], ["roles.id"], name=op.f("fk_invitations_role_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("role_id", "member_id", name=op.f("uq_invitations_role_id_member_id")),
    )
    op.create_index(op.f("ix_invitations_member_id"), "invitations", ["member_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("collaboration_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("role_id", sa.Uuid(), nullable=False),
        sa.Column("responsibilities", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "active", "left", "removed", name="membershipstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "joined_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["collaboration_id"],
            ["collaborations.id"],
            name=op.f("fk_memberships_collaboration_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_memberships_member_id")
        ),
        sa.ForeignKeyConstraint(["role_id"], ["roles.id"], name=op.f("fk_memberships_role_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
    )
    op.create_index(
        op.f("ix_memberships_collaboration_id"), "memberships", ["collaboration_id"], unique=False
    )
    op.create_index(op.f("ix_memberships_member_id"), "memberships", ["member_id"], unique=False)
    op.create_index(op.f("ix_memberships_role_id"), "memberships", ["role_id"], unique=False)
    op.create_index(
        "uq_memberships_active",
        "memberships",
        ["collaboration_id", "member_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "task_changes",
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("change_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["task_id"], ["tasks.id"], name=op.f("fk_task_changes_task_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("task_id", "change_id", name=op.f("pk_task_changes")),
    )


def downgrade() -> None:
    op.drop_table("task_changes")
    op.drop_index(
        "uq_memberships_active",
        table_name="memberships",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(op.f("ix_memberships_role_id"), table_name="memberships")
    op.drop_index(op.f("ix_memberships_member_id"), table_name="memberships")
    op.drop_index(op.f("ix_memberships_collaboration_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_invitations_member_id"), table_name="invitations")
    op.drop_table("invitations")
    op.drop_index(
        "uq_applications_pending",
        table_name="applications",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_applications_role_id"), table_name="applications")
    op.drop_index(op.f("ix_applications_member_id"), table_name="applications")
    op.drop_index(
        op.f("ix_applications_collaboration_id_status_created_at"), table_name="applications"
    )
    op.drop_table("applications")
    op.drop_index(
        op.f("ix_trust_events_member_id_kind_created_at"),
        table_name="trust_events",
        postgresql_include=["points"],
    )
    op.drop_index(op.f("ix_trust_events_member_id_created_at"), table_name="trust_events")
    op.drop_index(op.f("ix_trust_events_collaboration_id"), table_name="trust_events")
    op.drop_table("trust_events")
    op.drop_index(op.f("ix_tasks_creator_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_assignee_id"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_index(op.f("ix_socket_connections_session_id"), table_name="socket_connections")
    op.drop_index(op.f("ix_socket_connections_member_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_index(
        op.f("ix_saved_collaborations_collaboration_id"), table_name="saved_collaborations"
    )
    op.drop_table("saved_collaborations")
    op.drop_index(op.f("ix_roles_collaboration_id"), table_name="roles")
    op.drop_table("roles")
    op.drop_table("read_markers")
    op.drop_index(op.f("ix_milestones_collaboration_id"), table_name="milestones")
    op.drop_table("milestones")
    op.drop_table("messages")
    op.drop_index(op.f("ix_listings_published_at"), table_name="listings")
    op.drop_index(op.f("ix_listings_owner_id"), table_name="listings")
    op.drop_table("listings")
    op.drop_index(
        op.f("ix_listing_documents_search_vector"),
        table_name="listing_documents",
        postgresql_using="gin",
    )
    op.drop_index(op.f("ix_listing_documents_owner_id"), table_name="listing_documents")
    op.drop_table("listing_documents")
    op.drop_index(op.f("ix_endorsements_to_id"), table_name="endorsements")
    op.drop_index(op.f("ix_endorsements_from_id"), table_name="endorsements")
    op.drop_table("endorsements")
    op.drop_index(op.f("ix_dismissals_collaboration_id"), table_name="dismissals")
    op.drop_table("dismissals")
    op.drop_table("completion_views")
    op.drop_index(op.f("ix_answers_thread_id"), table_name="answers")
    op.drop_index(op.f("ix_answers_author_id"), table_name="answers")
    op.drop_table("answers")
    op.drop_index(op.f("ix_upvotes_member_id"), table_name="upvotes")
    op.drop_table("upvotes")
    op.drop_index("ix_threads_useful", table_name="threads")
    op.drop_index(
        op.f("ix_threads_tag_ids"),
        table_name="threads",
        postgresql_using="gin",
        postgresql_ops={"tag_ids": "gin__int_ops"},
    )
    op.drop_index(op.f("ix_threads_search_vector"), table_name="threads", postgresql_using="gin")
    op.drop_index("ix_threads_newest", table_name="threads")
    op.drop_index(op.f("ix_threads_author_id"), table_name="threads")
    op.drop_table("threads")
    op.drop_index(op.f("ix_subscriptions_next_check_at"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_member_id"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_sessions_member_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_reports_status"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_author_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_table("privacy_settings")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(op.f("ix_notifications_subject_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_member_id_created_at_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_collaborations_owner_id"), table_name="collaborations")
    op.drop_table("collaborations")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_table("avatars")
    op.drop_table("usage_totals")
    op.drop_index(op.f("ix_tags_skill_rank"), table_name="tags")
    op.drop_index(op.f("ix_tags_interest_rank"), table_name="tags")
    op.drop_table("tags")
    op.drop_table("rate_limit_windows")
    op.drop_index(op.f("ix_outgoing_mail_next_attempt_at"), table_name="outgoing_mail")
    op.drop_table("outgoing_mail")
    op.drop_index(
        "uq_members_email", table_name="members", postgresql_where=sa.text("email IS NOT NULL")
    )
    op.drop_index(
        "ix_members_skills",
        table_name="members",
        postgresql_include=["skill_ids", "trust_score"],
        postgresql_where=sa.text(
            "display_name IS NOT NULL AND suspended_at IS NULL AND deleted_at IS NULL"
        ),
    )
    op.drop_table("members")
    op.drop_index(op.f("ix_cities_lat"), table_name="cities")
    op.drop_index(
        op.f("ix_cities_key"), table_name="cities", postgresql_ops={"key": "text_pattern_ops"}
    )
    op.drop_table("cities")
    op.drop_table("challenges")
