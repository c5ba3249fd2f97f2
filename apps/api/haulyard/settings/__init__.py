"""Production settings. Every address and secret comes from the environment."""

from haulyard.settings.accounts import *
from haulyard.settings.api import *
from haulyard.settings.base import *
from haulyard.settings.finance import *
from haulyard.settings.jobs import *
from haulyard.settings.mail import *
from haulyard.settings.operations import *
from haulyard.settings.payments import *
from haulyard.settings.push import *
from haulyard.settings.security import *
from haulyard.settings.stock_imports import *
from haulyard.settings.storage import *
from haulyard.settings.website import *
