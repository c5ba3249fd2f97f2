from haulyard.settings.environment import env

PUSH_BACKEND = "haulyard.notifications.gorush.GorushPushBackend"
# The origin of the Gorush relay. Without it, notifications reach only the app's list.
PUSH_RELAY_URL = env.str("PUSH_RELAY_URL", default="").rstrip("/")
# The iOS bundle id, which APNs requires as the topic.
PUSH_APNS_TOPIC = env.str("PUSH_APNS_TOPIC", default="app.haulyard")
