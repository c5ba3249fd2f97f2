LIVE_TOPIC = "saved-searches"
