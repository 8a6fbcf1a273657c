from landside.mail.tasks import send_due_mail


def deliver_mail(context):
    """Run the mail task, and return all mail that the fake sender has received."""
    send_due_mail(context)
    return context.adapters.mail_sender.list_sent_mail()
