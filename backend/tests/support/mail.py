import re


class RecordingMailer:
    def __init__(self):
        self.messages = []

    def send(self, message):
        self.messages.append(message)

    def get_last_code(self):
        return re.search(r"^\d+$", self.messages[-1].body, re.MULTILINE).group()
