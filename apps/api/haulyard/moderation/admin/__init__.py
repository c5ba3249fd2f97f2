from allauth.account.admin import EmailAddress
from allauth.socialaccount.admin import SocialAccount, SocialApp, SocialToken
from django.contrib import admin

from haulyard.moderation.admin import listings, users
from haulyard.moderation.admin.sign_in import StaffSignInForm

__all__ = ["listings", "users"]

admin.site.site_header = "Haulyard staff"
admin.site.site_title = "Haulyard staff"
admin.site.login_form = StaffSignInForm
# These pages would let staff attach their own address or provider account to any user.
admin.site.unregister([EmailAddress, SocialAccount, SocialApp, SocialToken])
