from portone.notifications.tasks import send_due_mail, send_due_pushes


class Inbox:
    """Sweeps the outbox and returns what one user has received since the last `clear`."""

    def __init__(self, runtime):
        self._runtime = runtime

    async def read_pushes(self, user):
        await send_due_pushes(self._runtime)
        messages = self._runtime.services.push_sender.messages
        return [message.event for message in messages if message.push_token == get_push_token(user.email)]

    async def read_mail(self, email):
        await send_due_mail(self._runtime)
        return [message for message in self._runtime.services.mail_sender.messages if message["To"] == email]

    async def clear(self):
        await send_due_pushes(self._runtime)
        await send_due_mail(self._runtime)
        self._runtime.services.push_sender.messages.clear()
        self._runtime.services.mail_sender.messages.clear()


def get_push_token(email):
    return f"device-of-{email}"
