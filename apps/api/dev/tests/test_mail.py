from django.core.mail import send_mail


def test_terminal_shows_mail_without_its_html(settings, capsys):
    settings.EMAIL_BACKEND = "dev.mail.PlainTextConsoleBackend"

    send_mail("Your code", "123456", None, ["sam@example.com"], html_message="<p>123456</p>")

    assert capsys.readouterr().out == "To: sam@example.com\nSubject: Your code\n\n123456\n"
