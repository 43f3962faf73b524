"""Create synced records and stored images"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("clinics", sa.Column("last_revision", sa.DateTime(timezone=True)))
    op.add_column(
        "clinics",
        sa.Column("has_been_pro", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.execute("UPDATE clinics SET has_been_pro = tier = 'pro'")
    op.create_table(
        "synced_records",
        sa.Column("clinic_id", sa.Text(), sa.ForeignKey("clinics.id"), primary_key=True),
        sa.Column("kind", sa.String(32), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("revision", sa.DateTime(timezone=True), nullable=False),
        sa.Column("content", postgresql.JSONB()),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
        sa.Column("patient_id", sa.Uuid()),
        sa.Column("image_id", sa.Uuid()),
        sa.Column("job_id", sa.Uuid(), sa.ForeignKey("analysis_jobs.id")),
        sa.UniqueConstraint("clinic_id", "revision"),
        sa.UniqueConstraint("clinic_id", "image_id"),
        sa.UniqueConstraint("job_id"),
    )
    op.create_index(None, "synced_records", ["clinic_id", "patient_id"])
    op.create_table(
        "change_receipts",
        sa.Column("clinic_id", sa.Text(), sa.ForeignKey("clinics.id"), primary_key=True),
        sa.Column("digest", sa.LargeBinary(), primary_key=True),
        sa.Column("status", sa.String(32), nullable=False),
    )
    op.create_table(
        "stored_images",
        sa.Column("storage_key", sa.Uuid(), primary_key=True),
        sa.Column("clinic_id", sa.Text(), sa.ForeignKey("clinics.id"), nullable=False),
        sa.Column("image_id", sa.Uuid()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("image_id", "clinic_id"),
    )


def downgrade() -> None:
    op.drop_table("stored_images")
    op.drop_table("change_receipts")
    op.drop_table("synced_records")
    op.drop_column("clinics", "has_been_pro")
    op.drop_column("clinics", "last_revision")
