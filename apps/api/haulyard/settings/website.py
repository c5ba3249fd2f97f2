from haulyard.settings.environment import env

# The business that runs this deployment, as the privacy, terms and contact pages name it.
OPERATOR = {
    "name": env.str("OPERATOR_NAME"),
    "email": env.str("OPERATOR_EMAIL"),
    "address": env.str("OPERATOR_ADDRESS"),
    "business_number": env.str("OPERATOR_BUSINESS_NUMBER", default=""),
}

# These let listing and dealer addresses open the app. Each is served only when it is set.
APP_BUNDLE_ID = "app.haulyard"
APPLE_TEAM_ID = env.str("APPLE_TEAM_ID", default="")
ANDROID_CERTIFICATE_FINGERPRINTS = env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])
