class RecordingMailSender:
    """Keeps the messages in `messages`, or raises `error` while it is set."""

    def __init__(self):
        self.messages = []
        self.error = None

    async def send_mail(self, message):
        if self.error:
            raise self.error
        self.messages.append(message)


class RecordingPushSender:
    def __init__(self):
        self.messages = []

    async def send_messages(self, messages):
        self.messages.extend(messages)
