from celery import shared_task
from django.utils.timezone import now
from rest_framework_simplejwt.tokens import RefreshToken

from crewfold.people.models import FailedSignIn, LoginSession, PasswordResetCode
from crewfold.people.services.sign_in import THROTTLE_WINDOW


@shared_task
def delete_expired_sign_in_records() -> None:
    LoginSession.objects.filter(created_at__lt=now() - RefreshToken.lifetime).delete()
    FailedSignIn.objects.filter(created_at__lt=now() - THROTTLE_WINDOW).delete()
    PasswordResetCode.objects.filter(expires_at__lt=now()).delete()
