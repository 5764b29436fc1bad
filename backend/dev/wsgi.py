from dev.config import load_dev_config
from dev.mailer import LoggingMailer
from topsheet.app import create_app

app = create_app(load_dev_config(), mailer=LoggingMailer())
