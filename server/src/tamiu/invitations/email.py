from tamiu.access.caller import Caller
from tamiu.core.i18n import LocalizedText
from tamiu.invitations.models import TeamRole
from tamiu.invitations.schemas import SentInvitationReply
from tamiu.notifications.mail import EmailContent

ROLE_NAMES = {
    TeamRole.STAFF: LocalizedText(en="a staff member", id="staf"),
    TeamRole.MANAGER: LocalizedText(en="a manager", id="manajer"),
    TeamRole.AGENT: LocalizedText(en="a support agent", id="agen dukungan"),
}


def build_invitation_email(
    invitation: SentInvitationReply, inviter: Caller, team_name: str, lifetime_days: int
) -> EmailContent:
    role_name = ROLE_NAMES[invitation.role]
    return EmailContent(
        subject=LocalizedText(
            en=f"You are invited to join {team_name}",
            id=f"Anda diundang bergabung dengan {team_name}",
        ),
        paragraphs=[
            LocalizedText(
                en=f"{inviter.name} invites you to join {team_name} as {role_name.en}.",
                id=f"{inviter.name} mengundang Anda bergabung dengan {team_name} "
                f"sebagai {role_name.id}.",
            ),
            LocalizedText(
                en="Open the link on your phone, or enter this code in the Tamiu app. "
                f"It works once, for {lifetime_days} days.",
                id="Buka tautan di ponsel Anda, atau masukkan kode ini di aplikasi Tamiu. "
                f"Kode berlaku sekali, selama {lifetime_days} hari.",
            ),
        ],
        code=invitation.token,
        link_url=invitation.url,
        quoted_user_id=inviter.user_id,
    )
