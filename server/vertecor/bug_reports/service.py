from uuid import UUID, uuid4

import cv2

from vertecor.auth.tokens import Principal
from vertecor.auth.users import lock_signed_in_user
from vertecor.bug_reports.models import BugReport
from vertecor.bug_reports.schemas import BugReportForm
from vertecor.resources import Resources
from vertecor.web.uploads import DecodedUpload


def create_report(
    resources: Resources, member: Principal, form: BugReportForm, upload: DecodedUpload | None
) -> UUID:
    """Store the image as the engine saw it: lossless, upright and without metadata."""
    report = BugReport(
        id=uuid4(),
        user_id=member.user_id,
        clinic_id=member.clinic_id,
        description=form.description,
        device=form.device,
        context=form.context,
    )
    png_content = cv2.imencode(".png", upload.image)[1].tobytes() if upload else None
    with resources.database.begin() as session:
        lock_signed_in_user(session, member.user_id)
        session.add(report)
        session.flush()
        if png_content is not None:
            report.image_name = f"bug-reports/{report.id}.png"
            resources.media.write_file(report.image_name, png_content)
    return report.id
