"""Server-rendered HTML. A template's name is its path inside the `tamiu` package."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from tamiu.core.i18n import Locale, LocalizedText

APP_SCHEME = "tamiu"

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; font-src 'self'; "
        "form-action 'self'; base-uri 'none'"
    ),
    # The path of a page can hold a secret token.
    "Referrer-Policy": "no-referrer",
}

environment = Environment(
    loader=PackageLoader("tamiu", ""), autoescape=True, undefined=StrictUndefined
)


def render_template(name: str, locale: Locale, **values: object) -> str:
    """Render `name`, in which `t("English", "Indonesian")` picks the text for `locale`."""

    def translate(english: str, indonesian: str) -> str:
        return LocalizedText(en=english, id=indonesian).translate(locale)

    return environment.get_template(name).render(locale=locale, t=translate, **values)


def render_page(
    name: str, locale: Locale, *, status_code: int = 200, **values: object
) -> HTMLResponse:
    return HTMLResponse(render_template(name, locale, **values), status_code, PAGE_HEADERS)


def render_app_link_page(
    locale: Locale, *, title: LocalizedText, code: str, app_path: str
) -> HTMLResponse:
    """Render the page behind a QR code or e-mail link: it opens the app and shows `code`."""
    return render_page(
        "core/templates/app_link.html",
        locale,
        title=title.translate(locale),
        code=code,
        app_url=f"{APP_SCHEME}://{app_path}",
    )
