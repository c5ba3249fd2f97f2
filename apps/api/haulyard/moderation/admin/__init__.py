from allauth.account.decorators import secure_admin_login
from django.contrib import admin

from haulyard.moderation.admin import listings, users

__all__ = ["listings", "users"]

admin.site.site_header = "Haulyard staff"
admin.site.site_title = "Haulyard staff"
# Staff sign in with an emailed code like everyone else, under the same rate limits.
admin.site.login = secure_admin_login(admin.site.login)  # type: ignore[method-assign]  # allauth's documented way
